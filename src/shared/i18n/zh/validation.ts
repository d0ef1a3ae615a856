import type { Translations } from '../en';

export const validation: Translations['validation'] = {
  email: '请输入邮箱地址，例如 name@company.com。',
  number: '请输入数字，例如 12.5。',
  numberRequired: '请输入数字。',
  stakeFormat: '桩号格式应为 K12+340。',
  stakeOrder: '终点桩号不能小于 {{stake}}。',
  stakeRequired: '请输入桩号，例如 K12+340。',
  stakeSuggestion: '米数须为三位数字。是否为 {{suggestion}}？',
  tooLong: '最多 {{maxLength}} 个字符，当前为 {{length}} 个。',
};
