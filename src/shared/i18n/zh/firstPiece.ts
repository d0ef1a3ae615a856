import type { Translations } from '../en';

export const firstPiece: Translations['firstPiece'] = {
  briefing: '依据的技术交底',
  chooseBriefing: '关联技术交底',
  changeBriefing: '更换技术交底',
  noBriefing: '不关联',
  sample: '已批准的样板',
  noSample: { title: '该工序尚无已批准的样板。', message: '仍可提交本记录。' },
  parameters: {
    title: '工艺参数',
    add: '添加参数',
    emptyHint: '选填。记录实际做法，供后续施工参照。',
    edit: '重命名或移除参数 {{number}}',
    name: '参数 {{number}} 的名称',
    namePlaceholder: '如碾压遍数',
    value: '参数 {{number}} 的数值',
    valuePlaceholder: '实际采用值',
    approvedValue: '样板参数：{{value}}',
    remove: '移除参数 {{number}}',
  },
  problems: {
    title: '问题及处理',
    sectionTitle: '存在问题',
    add: '添加问题',
    emptyHint: '选填。记录出现的问题及处理措施。',
    problem: '问题 {{number}}',
    problemPlaceholder: '出现了什么问题',
    treatment: '处理措施',
    treatmentPlaceholder: '如何处理',
    remove: '移除问题 {{number}}',
  },
  conclusionPlaceholder: '该工艺能否用于后续施工？',
  errors: {
    processRequired: '请选择或输入工序。',
    teamRequired: '请选择或输入班组。',
    parameterNameRequired: '请填写参数名称，或移除此项。',
  },
};
