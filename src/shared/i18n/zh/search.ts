import type { Translations } from '../en';

export const search: Translations['search'] = {
  title: '搜索',
  placeholder: '标题、编号或桩号',
  introTitle: '搜索整个项目',
  introHint: '可输入标题、编号（如 FP-0013）、工程部位名称或桩号（如 K7+380）。',
  workItems: '工程部位',
  records: '记录（最新在前）',
  recordsAtStake: '覆盖 {{stake}} 的记录',
  restart: '重新搜索',
  searchStake: '搜索 {{stake}}',
};
