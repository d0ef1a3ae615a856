import type { Translations } from '../en';

export const projects: Translations['projects'] = {
  createTitle: '新建项目',
  editTitle: '项目设置',
  create: '创建项目',
  created: '项目已创建',
  saved: '项目已保存',
  adminOnly: '只有项目管理员可以修改项目设置。',
  sections: { route: '路线', organisations: '参建单位', archive: '合同结束后' },
  fields: {
    name: '项目名称',
    namePlaceholder: '公路或合同段名称',
    code: '项目编号',
    codeHint: '简短且唯一，通常为合同号。',
    startStake: '起点桩号',
    endStake: '终点桩号',
    length: '全长 {{kilometers}} 公里',
    contractorOrg: '施工单位',
    supervisorOrg: '监理单位',
    organisationHint: '两个单位名称都会印在质检资料上。',
  },
  errors: { nameRequired: '请输入项目名称。', codeRequired: '请输入项目编号。' },
  archive: {
    action: '归档项目',
    hint: '成员仍可查看，但不能修改。',
    title: '归档该项目？',
    message: '归档后所有人只能查看；恢复之前，手机上等待上传的记录会被拒收。',
    done: '项目已归档',
  },
  archived: {
    title: '该项目已归档',
    hint: '记录完整保留且只读。恢复后可继续工作。',
    restore: '恢复项目',
    restored: '项目已恢复',
  },
  unavailable: {
    header: '项目',
    title: '您已不在该项目中',
    hint: '尚未上传的内容保留在“我的”中。',
    action: '返回项目列表',
  },
};
