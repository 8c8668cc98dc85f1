import { mirror, removeDivider, splitPane } from '@windoor/domain';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Columns3 from 'lucide-react-native/icons/columns-3';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Rows2 from 'lucide-react-native/icons/rows-2';
import { useT } from '@/i18n';
import { useTheme } from '@/theme';
import { Button, Row, Text } from '@/ui';
import { Tile } from './tile';
import { type Editor, onDesign } from './use-editor';

const ICON_SIZE = 20;

const SPLITS = [
  { name: 'vertical', Icon: Columns2, axis: 'x', parts: 2 },
  { name: 'horizontal', Icon: Rows2, axis: 'y', parts: 2 },
  { name: 'thirds', Icon: Columns3, axis: 'x', parts: 3 },
] as const;

export function LayoutTools({ editor }: { editor: Editor }) {
  const t = useT();
  const theme = useTheme();
  const { divider, paneIndex, edit } = editor;

  if (divider) {
    return (
      <>
        <Button
          kind="secondary"
          label={t('drawing.removeDivider')}
          onPress={() => edit(onDesign((design) => removeDivider(design, divider)))}
        />
        <Text variant="caption" muted>
          {t('drawing.dividerHint')}
        </Text>
      </>
    );
  }
  return (
    <Row wrap>
      {SPLITS.map(({ name, Icon, axis, parts }) => (
        <Tile
          key={name}
          label={t(`drawing.split.${name}`)}
          onPress={() => edit(onDesign((design) => splitPane(design, paneIndex, axis, parts)))}
        >
          <Icon size={ICON_SIZE} color={theme.text} />
        </Tile>
      ))}
      <Tile label={t('drawing.mirror')} onPress={() => edit(onDesign(mirror))}>
        <ArrowLeftRight size={ICON_SIZE} color={theme.text} />
      </Tile>
    </Row>
  );
}
