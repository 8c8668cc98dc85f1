import { renderSVG } from 'uqr';
import { Markup } from '../html';

/** A QR code as SVG, which takes the size of its container. */
export const qrCode = (url: string): Markup => new Markup(renderSVG(url, { ecc: 'M', border: 2 }));
