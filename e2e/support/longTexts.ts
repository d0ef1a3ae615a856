const PHRASES = {
  en: {
    project: 'Qingshan to Longmen Expressway Reconstruction and Widening, Contract Section 12',
    organisation: 'Northwestern Provincial Highway and Bridge Engineering Corporation',
    admin: 'Alexandra Montgomery-Featherstonehaugh',
    contractor: 'Carlos Eduardo de Albuquerque Vasconcelos',
    supervisor: 'Saraswati Venkatanarasimha Krishnamurthy',
    worker: 'Maximilian Oluwaseun Papadopoulos',
    trade: 'Prestressing and grouting equipment operator',
    unit: 'Longmen River extra-large bridge with both approach viaducts',
    subunit: 'Superstructure precasting, transport and installation',
    item: 'Prestressed concrete box girder of the left carriageway',
    process: 'Post-tensioning and vacuum-assisted grouting of tendons',
    team: 'Second prestressing and grouting crew of the night shift',
    title: 'Tensioning of the longitudinal tendons in the closure segment',
    measurement: 'Deviation of the tendon elongation from the calculated value',
    sentence: 'Check the calibration of each jack and gauge before the tendons are stressed.',
  },
  zh: {
    project: '青山至龙门高速公路改扩建工程第十二合同段',
    organisation: '西北省公路桥梁工程集团有限责任公司第三分公司',
    admin: '阿卜杜热合曼·买买提艾力',
    contractor: '欧阳建国·巴特尔朝鲁',
    supervisor: '司马慧敏·次仁卓玛',
    worker: '上官志强·努尔兰别克',
    trade: '预应力张拉及压浆设备操作工',
    unit: '龙门河特大桥及两岸引桥工程',
    subunit: '上部构造预制、运输和安装',
    item: '左幅预应力混凝土连续箱梁',
    process: '后张法预应力张拉及真空辅助压浆',
    team: '夜班预应力张拉压浆第二作业班组',
    title: '中跨合龙段纵向预应力钢束张拉',
    measurement: '钢束实际伸长量与理论伸长量的偏差',
    sentence: '张拉前应逐台核对千斤顶和压力表的配套标定报告。',
  },
};

export function repeatToLength(text: string, length: number) {
  return `${text.repeat(length).slice(0, length - 1)}${text.trim().at(-1)}`;
}

/** Returns a text of the greatest length that the server accepts, for each kind of field. */
export function createLongTexts(language: 'en' | 'zh') {
  const phrases = PHRASES[language];
  const separator = language === 'zh' ? '' : ' ';
  const fillField = (phrase: string, length = 200) => repeatToLength(phrase + separator, length);
  return {
    project: fillField(phrases.project),
    organisation: fillField(phrases.organisation),
    admin: fillField(phrases.admin),
    contractor: fillField(phrases.contractor),
    supervisor: fillField(phrases.supervisor),
    worker: fillField(phrases.worker),
    trade: fillField(phrases.trade),
    unit: fillField(phrases.unit),
    subunit: fillField(phrases.subunit),
    item: fillField(phrases.item),
    process: fillField(phrases.process),
    team: fillField(phrases.team),
    measurement: fillField(phrases.measurement),
    name: fillField(phrases.title),
    title: fillField(phrases.title, 100),
    label: fillField(phrases.sentence, 1000),
    paragraph: fillField(phrases.sentence, 5000),
    /** Has no position at which a line may break. */
    code: repeatToLength('QLEXPRESSWAY2027TJ12', 200),
  };
}

export type LongTexts = ReturnType<typeof createLongTexts>;
