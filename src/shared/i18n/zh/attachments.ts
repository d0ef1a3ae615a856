import type { Translations } from '../en';

export const attachments: Translations['attachments'] = {
  size: { kilobytes: '{{size}} KB', megabytes: '{{size}} MB' },
  photoNumber: '照片 {{number}}',
  addedAt: '添加于 {{time}}',
  field: {
    title: '照片和文件 · {{fileCount}}/{{maxCount}}',
    photosTitle: '照片 · {{fileCount}}/{{maxCount}}',
    camera: '拍照',
    gallery: '相册',
    pdf: 'PDF',
    full: '每条记录最多 30 个照片和文件，请先移除一个再添加。',
    galleryUnavailable: '无法打开相册，请在系统设置中检查 Kilopost 的照片权限。',
  },
  problems: {
    missing: { label: '已丢失', message: '此文件已不在本机，请移除后重新添加。' },
    refused: { label: '未上传', message: '此文件未能上传，请移除后重新添加。' },
  },
  rejections: {
    photoEmpty: '有照片内容为空，未能添加。请检查手机存储空间后重试。',
    photoUndecodable: '有文件无法识别为照片，未能添加。请另选一张。',
    photoTooLarge: '有照片无法压缩到 2 MB 以内，未能添加。请重新拍摄。',
    pdfEmpty: '该文件为空，请重新下载或另选文件。',
    pdfTooLarge: '该 PDF 超过 50 MB 上限，请拆分或降低分辨率后导出。',
    notPdf: '该文件不是 PDF，请先导出为 PDF。',
    pdfTruncated: '该 PDF 不完整，请重新下载后再添加。',
    pdfPasswordProtected: '该 PDF 设有密码，他人无法打开。请添加无密码的副本。',
    pdfDamaged: '该 PDF 已损坏，无法打开。请重新导出。',
  },
  camera: {
    denied: {
      title: '相机权限未开启',
      message: '请在系统设置中允许使用相机，或添加已拍好的照片。',
    },
    unavailable: {
      title: '相机不可用',
      message: '相机可能正被其他应用占用。您可以添加已拍好的照片。',
    },
    useGallery: '从相册选择',
  },
  details: {
    open: '全屏查看',
    caption: '说明',
    captionPlaceholder: '内容及部位',
    removePhoto: '移除照片',
    removePdf: '移除 PDF',
    removeTitle: '移除“{{name}}”？',
    removePhotoMessage: '在 Kilopost 中拍摄的照片不会存入相册，移除后无法找回。',
    removePdfMessage: '仅从本记录中移除，不影响您的原文件。',
  },
  gallery: {
    openPhoto: '查看第 {{number}} 张照片，共 {{photoCount}} 张',
    pdfSummary: 'PDF · {{size}}',
  },
  photo: {
    position: '{{number}} / {{photoCount}}',
    previous: '上一张',
    next: '下一张',
    offline: '联网后加载',
    unavailable: '照片不可用',
  },
  pdf: {
    page: '第 {{pageNumber}} 页',
    position: '第 {{pageNumber}} / {{pageCount}} 页',
    goToPage: '跳转到页',
    previous: '上一页',
    next: '下一页',
    downloading: '正在下载',
    transferred: '{{transferredSize}} / {{size}}',
    notOnPhone: {
      title: '尚未保存到本机',
      hint: '有网络后会自动下载（{{size}}），之后离线也能打开。',
    },
    passwordProtected: {
      title: '此 PDF 设有密码',
      hint: '请索取无密码的副本，或分享到可解锁的应用中打开。',
    },
    unreadable: {
      title: '无法打开此 PDF',
      hint: '文件已损坏，请向上传人索取新的副本。',
    },
  },
};
