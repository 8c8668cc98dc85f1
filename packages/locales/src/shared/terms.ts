import { defineMessages } from '../messages';

/** The words of the trade, keyed by the domain's own values. */
export const terms = defineMessages({
  role: {
    salesperson: ['Salesperson', '销售'],
    store_manager: ['Store manager', '店长'],
    mfr_admin: ['Manufacturer admin', '厂家管理员'],
  },
  leadStatus: {
    new: ['New', '新线索'],
    contacted: ['Contacted', '已联系'],
    measured: ['Measured', '已量尺'],
    quoted: ['Quoted', '已报价'],
    won: ['Won', '已成交'],
    lost: ['Lost', '已流失'],
  },
  leadSource: {
    walk_in: ['Walk-in', '自然进店'],
    referral: ['Referral', '转介绍'],
    customer_page: ['Customer page', '线上咨询'],
    other: ['Other', '其他'],
  },
  quoteStatus: {
    draft: ['Draft', '草稿'],
    sent: ['Sent', '已发送'],
    accepted: ['Accepted', '已确认'],
    expired: ['Expired', '已过期'],
    void: ['Void', '已作废'],
  },
  orderStatus: {
    submitted: ['Submitted', '已下单'],
    accepted: ['Accepted', '已接单'],
    in_production: ['In production', '生产中'],
    shipped: ['Shipped', '已发货'],
    installed: ['Installed', '已安装'],
    cancelled: ['Cancelled', '已取消'],
  },
  designKind: { window: ['Window', '窗'], door: ['Door', '门'] },
  opening: {
    fixed: ['Fixed', '固定'],
    casement_left: ['Casement left', '左平开'],
    casement_right: ['Casement right', '右平开'],
    tilt: ['Tilt', '悬窗'],
    sliding: ['Sliding', '推拉'],
    tilt_turn_left: ['Tilt and turn left', '左内开内倒'],
    tilt_turn_right: ['Tilt and turn right', '右内开内倒'],
  },
  optionGroup: {
    glass: ['Glass', '玻璃'],
    screen: ['Screen', '纱窗'],
    hardware: ['Hardware', '五金'],
  },
  basis: {
    flat: ['flat fee', '按次'],
    per_m2: ['per m²', '每平方米'],
    per_sash: ['per sash', '每开启扇'],
    per_window: ['per window', '每樘'],
  },
  bomUnit: { m: ['m', '米'], m2: ['m²', '平方米'], pcs: ['pcs', '件'] },
  bomFormula: {
    perimeter: ['Perimeter', '按周长'],
    area: ['Area', '按面积'],
    per_pane: ['Per pane', '按分格'],
    per_opening_sash: ['Per opening sash', '按开启扇'],
    fixed: ['Per window', '按樘'],
  },
  paymentMethod: {
    wechat: ['WeChat Pay', '微信'],
    alipay: ['Alipay', '支付宝'],
    bank_transfer: ['Bank transfer', '银行转账'],
    card: ['Card', '刷卡'],
    cash: ['Cash', '现金'],
  },
});
