import type { Translations } from '../en';

export const alerts: Translations['alerts'] = {
  overdue: { title: '监理指令 {{serialNo}} 已逾期', body: '{{title}} · {{projectName}}' },
  failing: { title: '上传多次失败', body: '“{{title}}”目前只保存在本机。' },
  refused: { title: '上传被拒绝', body: '“{{title}}”需要处理后才能上传。' },
  offline: {
    title: '还有内容未上传',
    body: '“{{title}}”已等待一小时，请在有信号时打开 Kilopost。',
  },
};
