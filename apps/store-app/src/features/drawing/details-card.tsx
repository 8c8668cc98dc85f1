import { quoteLineInput, refusalOf } from '@windoor/contract';
import { DESIGN_KINDS, RefusalError } from '@windoor/domain';
import { StyleSheet } from 'react-native';
import { useT } from '@/i18n';
import { Card, Chips, Input, Row } from '@/ui';
import { NumberInput } from './number-input';
import type { Sketch } from './sketch';
import { type Edit, type Editor, onDesign } from './use-editor';

/** Sets a field of the line, or refuses just as the server would. */
const withDetail =
  <Name extends 'qty' | 'room'>(name: Name, value: Sketch[Name]): Edit =>
  (sketch) => {
    quoteLineInput.shape[name].parse(value, {
      error: (issue) => {
        throw new RefusalError(refusalOf(issue));
      },
    });
    return { ...sketch, [name]: value };
  };

export function DetailsCard({ editor }: { editor: Editor }) {
  const t = useT();
  const { design, room, qty } = editor.sketch;
  const rejectedRoom = editor.rejections.room;

  return (
    <Card>
      <Chips
        options={DESIGN_KINDS.map((value) => ({ value, label: t(`terms.designKind.${value}`) }))}
        value={design.kind}
        onChange={(kind) => editor.edit(onDesign((current) => ({ ...current, kind })))}
        wrap
      />
      <Row>
        <Input
          style={styles.room}
          label={t('drawing.room')}
          value={rejectedRoom?.text ?? room}
          onChange={(text) => editor.type('room', text, withDetail('room', text))}
          onBlur={editor.endGesture}
          error={rejectedRoom && t.explain(rejectedRoom.refusal)}
        />

        <NumberInput
          editor={editor}
          field="qty"
          label={t('drawing.quantity')}
          value={qty}
          apply={(value) => withDetail('qty', value)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ room: { flex: 1.5, alignSelf: 'flex-start' } });
