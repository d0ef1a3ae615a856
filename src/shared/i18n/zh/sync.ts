import type { Translations } from '../en';

export const sync: Translations['sync'] = {
  states: {
    pending: '等待上传',
    failed: '上传被拒',
    conflict: '已被他人修改',
    kept: '已保留在本机',
  },
  savedOffline: '已保存，稍后上传。',
  offline: {
    title: '当前离线。',
    message: '您可以继续工作。',
    records_one: '{{count}} 条记录将稍后上传。',
    records_other: '{{count}} 条记录将稍后上传。',
    changes_one: '{{count}} 项修改将稍后上传。',
    changes_other: '{{count}} 项修改将稍后上传。',
  },
  expired: { title: '请重新登录。', message: '内容不会丢失，登录后继续上传。' },
  pullFailed: '更新失败。',
  downloading: '正在下载项目历史记录',
  conflict: {
    message: '在您编辑期间，该内容已在其他设备上更新。您的版本会保留在“我的”中。',
    yourText: '您填写的内容',
    reload: '重新加载',
  },
  autosave: {
    idle: '输入时自动保存到本机',
    justNow: '刚刚已保存到本机',
    savedAt: '{{time}} 已保存到本机',
    failed: '未保存。',
  },
};
