import type { Translations } from '../en';

export const members: Translations['members'] = {
  title: '项目成员',
  adminOnly: '只有项目管理员可以管理成员。',
  search: '搜索姓名或邮箱',
  active: '已加入 · {{memberCount}}',
  invited: '已邀请 · {{memberCount}}',
  invitedAs: '{{role}} · 尚未加入',
  invitation: '邀请',
  ownName: '{{name}}（我）',
  empty: {
    title: '暂无其他成员',
    hint: '请邀请施工单位质检员和监理工程师。',
  },
  invite: {
    action: '邀请',
    title: '邀请成员',
    email: '邮箱',
    emailHint: '对方用该邮箱登录后即加入项目。',
    submit: '发送邀请',
    done: '邀请已发送',
    resend: '重新发送邀请',
    resent: '邀请已重新发送',
  },
  undeliverable: {
    label: '未送达',
    message: '发往 {{email}} 的邮件被退回。如邮箱有误，请撤回邀请后重新邀请。',
  },
  role: {
    label: '角色',
    change: '更改角色',
    changed: '角色已更改',
    ownWarning: '您将不再是管理员，且只有其他管理员才能改回。',
    descriptions: {
      contractor: '填报质量记录，回复监理指令。',
      supervisor: '审批记录，签发指令，填写监理日志。',
      admin: '管理成员、工程划分和图纸。',
    },
  },
  lastAdmin: {
    title: '您是唯一的管理员',
    message: '项目至少需要一名管理员。请先将其他成员设为管理员，再更改自己的角色或退出项目。',
  },
  removal: {
    member: {
      action: '移出项目',
      title: '将 {{name}} 移出项目？',
      message: '对方将无法访问该项目，其记录和审批意见会保留。',
      done: '成员已移除',
    },
    invitation: {
      action: '撤回邀请',
      title: '撤回该邀请？',
      message: '{{name}} 将无法加入，之后可以重新邀请。',
      done: '邀请已撤回',
    },
    self: {
      action: '退出项目',
      title: '退出该项目？',
      message: '退出后将无法访问，除非其他管理员重新邀请您。',
      done: '已退出项目',
    },
  },
};
