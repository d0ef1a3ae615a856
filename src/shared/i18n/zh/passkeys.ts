import type { Translations } from '../en';

export const passkeys: Translations['passkeys'] = {
  title: '通行密钥',
  summary: '无需等待验证码即可登录',
  explanation: '用面容、指纹或锁屏密码即可登录。',
  listHint: '用面容、指纹或锁屏密码即可登录。您仍可随时使用邮箱验证码登录。',
  sharedPhoneWarning: '共用手机请勿添加，能解锁手机的人都能以您的身份登录。',
  listTitle: '我的通行密钥 · {{passkeyCount}}',
  emptyTitle: '暂无通行密钥',
  add: '添加通行密钥',
  added: '通行密钥已添加',
  alreadyAdded: '本机已有您的通行密钥',
  addedOn: '添加时间：{{date}}',
  lastUsed: '上次使用：{{date}}',
  neverUsed: '尚未使用',
  deviceFailure: '本机无法使用通行密钥，请确认已设置锁屏密码。',
  offer: {
    title: '下次登录更快捷',
    decline: '暂不添加',
  },
  signIn: {
    separator: '或',
    action: '使用通行密钥',
    noPasskey: '本机没有 Kilopost 通行密钥。请先用验证码登录，再到“我的”中添加。',
    otherAccount: '该通行密钥属于其他账号。请选择您自己的，或使用验证码。',
  },
  removal: {
    label: '移除通行密钥 {{name}}',
    title: '移除此通行密钥？',
    message: '在 {{name}} 上添加的通行密钥将失效，已登录的手机不受影响。',
    action: '移除通行密钥',
    done: '通行密钥已移除',
  },
};
