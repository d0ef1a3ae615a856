import type { Translations } from '../en';

export const recordList: Translations['records']['list'] = {
  count_one: '{{count}} 条记录',
  count_other: '{{count}} 条记录',
  moreThan: '超过 {{shownCount}} 条记录',
  search: '搜索标题',
  unsentChanges: '修改尚未提交',
  filters: {
    status: '状态',
    anyStatus: '全部状态',
    date: '日期',
    anyDate: '不限日期',
    lastDays: '近 {{dayCount}} 天',
    from: '开始日期',
    to: '结束日期',
    since: '{{day}}起',
    until: '截至{{day}}',
    mine: '我的',
  },
  csv: {
    share: '导出 CSV',
    serialNo: '编号',
    author: '填写人',
    fileCount: '附件数',
  },
};
