import { FRAME_SIZE, type Pane, PANE_SIZE, resize, resizePane } from '@windoor/domain';
import { useT } from '@/i18n';
import { Row } from '@/ui';
import { NumberInput } from './number-input';
import { type Editor, onDesign } from './use-editor';

const AXES = ['x', 'y'] as const;

export function FrameSizeInputs({ editor }: { editor: Editor }) {
  const t = useT();
  return (
    <Row>
      {AXES.map((axis) => (
        <NumberInput
          key={axis}
          editor={editor}
          field={FRAME_SIZE[axis]}
          label={t(`drawing.size.${axis}`)}
          suffix={t('drawing.mm')}
          value={editor.sketch.design[FRAME_SIZE[axis]]}
          apply={(size) => onDesign((design) => resize(design, axis, size))}
        />
      ))}
    </Row>
  );
}

export function PaneSizeInputs({ editor, pane }: { editor: Editor; pane: Pane }) {
  const t = useT();
  const divided = AXES.filter(
    (axis) => pane[PANE_SIZE[axis]] < editor.sketch.design[FRAME_SIZE[axis]],
  );
  if (divided.length === 0) return null;
  return (
    <Row>
      {divided.map((axis) => (
        <NumberInput
          key={axis}
          editor={editor}
          field={PANE_SIZE[axis]}
          label={t(`drawing.paneSize.${axis}`)}
          suffix={t('drawing.mm')}
          value={pane[PANE_SIZE[axis]]}
          apply={(size) => onDesign((design) => resizePane(design, editor.paneIndex, axis, size))}
        />
      ))}
    </Row>
  );
}
