import type { Picture, Shape } from './shapes';

const escapeXml = (text: string) =>
  text.replace(/[<>&"']/g, (character) => `&#${character.charCodeAt(0)};`);

const attributes = (values: Record<string, string | number>) =>
  Object.entries(values)
    .map(([name, value]) => {
      const attribute = name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);
      return ` ${attribute}="${escapeXml(String(value))}"`;
    })
    .join('');

function element(shape: Shape): string {
  if (shape.kind === 'path') {
    const { kind, ...path } = shape;
    return `<${kind}${attributes(path)}/>`;
  }
  const { kind, text, ...placement } = shape;
  return `<${kind}${attributes(placement)}>${escapeXml(text)}</${kind}>`;
}

/** A picture as SVG markup, safe to place in a page. Without a label it counts as decoration. */
export function toSvg({ width, height, shapes }: Picture, label?: string): string {
  const root = attributes({
    xmlns: 'http://www.w3.org/2000/svg',
    width,
    height,
    textAnchor: 'middle',
    ...(label ? { role: 'img', ariaLabel: label } : { ariaHidden: 'true' }),
  });
  return `<svg viewBox="0 0 ${width} ${height}"${root}>${shapes.map(element).join('')}</svg>`;
}
