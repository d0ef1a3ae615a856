import type { Translations } from '../en';

export const inspections: Translations['inspections'] = {
  requestedFor: '约定验收时间',
  requestedForHint: '具备验收条件、请监理到场的时间。',
  clearRequestedFor: '清除时间',
  pastRequestedFor: '该日期已过，请确认监理到场的时间。',
  requestedAt: '约定验收：{{time}}',
  coveringWork: '后续覆盖工程',
  coveringWorkPlaceholder: '如回填、浇筑混凝土',
  photoHint: '至少需要一张覆盖前的照片才能批准。',
  testItems: {
    progress: '检测项目 · 合格 {{passCount}}/{{totalCount}}',
    add: '添加检测项目',
    name: '检测项目 {{number}}',
    namePlaceholder: '如厚度',
    unit: '单位',
    designValue: '设计值',
    tolerance: '允许偏差 ±',
    measured: '实测值',
    deviation: '偏差',
    passed: '合格',
    failed: '不合格',
    remove: '移除检测项目 {{number}}',
  },
  errors: {
    testItemRequired: '请至少添加一个检测项目。',
    testItemNameRequired: '请填写检测项目名称。',
    negativeTolerance: '允许偏差不能为负数。',
  },
};
