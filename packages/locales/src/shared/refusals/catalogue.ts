import { defineMessages } from '../../messages';

export const catalogueRefusals = defineMessages({
  colour_not_offered: [
    '{{series}} does not come in {{colour}}. Pick another colour.',
    '{{series}} 没有“{{colour}}”，请另选颜色。',
  ],
  opening_not_offered: [
    '{{series}} does not offer one of these opening types.',
    '{{series}} 不支持所选的开启方式。',
  ],
  option_not_offered: [
    '{{series}} does not offer one of these options.',
    '{{series}} 不提供所选的配置。',
  ],
  no_longer_sold: [
    '{{name}} is no longer sold. Replace it before sharing.',
    '{{name}} 已停售，请更换后再分享。',
  ],
});
