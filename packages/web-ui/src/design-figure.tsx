import { type Drawable, drawDesign, type DrawOptions, type Picture } from '@windoor/drawing';

interface FigureProps {
  /** Without a label the picture counts as decoration. */
  label?: string;
  className?: string;
}

export function PictureFigure({ picture, label, className }: FigureProps & { picture: Picture }) {
  const { width, height, shapes } = picture;
  return (
    <svg
      viewBox={`0 0 ${width} ${height}`}
      width={width}
      height={height}
      textAnchor="middle"
      role="img"
      aria-label={label}
      aria-hidden={!label}
      className={className}
    >
      {shapes.map((shape, index) => {
        if (shape.kind === 'path') {
          const { kind, ...path } = shape;
          return <path key={index} {...path} />;
        }
        const { kind, text, ...placement } = shape;
        return (
          <text key={index} {...placement}>
            {text}
          </text>
        );
      })}
    </svg>
  );
}

type DesignFigureProps = FigureProps & DrawOptions & { line: Drawable };

/** A line's drawing as plain SVG, which needs no script in the browser. */
export function DesignFigure({ line, label, className, ...options }: DesignFigureProps) {
  return <PictureFigure picture={drawDesign(line, options)} label={label} className={className} />;
}
