import type { Translations } from '../en';

export const search: Translations['search'] = {
  title: '搜索',
  placeholder: '标题、编号或桩号',
  examples: {
    title: '可按以下方式搜索整个项目',
    words: { title: '关键词', hint: '标题或工程部位名称的一部分' },
    serial: { title: '编号', hint: '如 FP-0013，也可简写为 fp13' },
    stake: { title: '桩号', hint: '如 K7+380，A 匝道写作 AK0+120' },
  },
  workItems: '工程部位',
  records: '记录（最新在前）',
  recordsAtStake: '覆盖 {{stake}} 的记录',
  restart: '重新搜索',
  searchStake: '搜索 {{stake}}',
};
