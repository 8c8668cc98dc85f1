import type { BomItem, SeriesOption } from '@windoor/domain';
import type { Language, Message } from '@windoor/locales';
import type { SeriesInput } from '../catalogue/series';

const SERIES: { name: Message; price: string; min: string; sash: string; slider: string }[] = [
  {
    name: ['Sliding door 120', '120 重型推拉门'],
    price: '1180.00',
    min: '3.00',
    sash: '900.00',
    slider: '380.00',
  },
  {
    name: ['Sliding window 90', '90 推拉窗'],
    price: '560.00',
    min: '1.50',
    sash: '380.00',
    slider: '160.00',
  },
  {
    name: ['System window 85', '85 系统窗'],
    price: '1280.00',
    min: '1.50',
    sash: '980.00',
    slider: '420.00',
  },
  {
    name: ['Screen casement 108', '108 窗纱一体'],
    price: '880.00',
    min: '1.50',
    sash: '680.00',
    slider: '260.00',
  },
  {
    name: ['Thermal break 70', '70 断桥平开窗'],
    price: '680.00',
    min: '1.00',
    sash: '450.00',
    slider: '200.00',
  },
];

const COLOURS: [Message, string][] = [
  [['Slate grey', '砂纹灰'], '#565c66'],
  [['Matt black', '哑光黑'], '#26282c'],
  [['Pearl white', '珍珠白'], '#eeeeea'],
  [['Champagne', '香槟金'], '#b9a27c'],
];

const OPTIONS: [Message, Pick<SeriesOption, 'group' | 'basis' | 'price'>][] = [
  [['Low-E glass', 'Low-E 中空玻璃'], { group: 'glass', basis: 'per_m2', price: '60.00' }],
  [['Steel mesh screen', '金刚网纱窗'], { group: 'screen', basis: 'per_sash', price: '180.00' }],
  [['Child lock', '儿童安全锁'], { group: 'hardware', basis: 'per_sash', price: '45.00' }],
];

const MATERIALS: [Message, Omit<BomItem, 'id' | 'material'>][] = [
  [['Frame profile', '边框型材'], { unit: 'm', formula: 'perimeter', factor: '1', wastePct: '5' }],
  [
    ['Insulating glass', '中空玻璃'],
    { unit: 'm2', formula: 'area', factor: '0.85', wastePct: '3' },
  ],
  [['Glazing block', '玻璃垫块'], { unit: 'pcs', formula: 'per_pane', factor: '6', wastePct: '0' }],
  [
    ['Hardware set', '五金套件'],
    { unit: 'pcs', formula: 'per_opening_sash', factor: '1', wastePct: '0' },
  ],
  [['Corner key', '组角码'], { unit: 'pcs', formula: 'fixed', factor: '4', wastePct: '0' }],
];

/** Five common series with their materials, for a new manufacturer to edit. */
export function starterCatalogue(language: Language): SeriesInput[] {
  const say = ([en, zh]: Message) => (language === 'zh' ? zh : en);
  return SERIES.map(({ name, price, min, sash, slider }) => ({
    name: say(name),
    unitPricePerM2: price,
    minBillableM2: min,
    colours: COLOURS.map(([colour]) => say(colour)),
    swatches: Object.fromEntries(COLOURS.map(([colour, paint]) => [say(colour), paint])),
    openingSurcharges: {
      casement_left: sash,
      casement_right: sash,
      tilt: sash,
      tilt_turn_left: sash,
      tilt_turn_right: sash,
      sliding: slider,
    },
    options: OPTIONS.map(([option, terms]) => ({
      id: crypto.randomUUID(),
      name: say(option),
      active: true,
      ...terms,
    })),
    bomItems: MATERIALS.map(([material, usage]) => ({
      id: crypto.randomUUID(),
      material: say(material),
      ...usage,
    })),
    active: true,
  }));
}
