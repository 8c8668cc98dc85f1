import { findSeries, type PriceList, swatchOf } from '@windoor/domain';
import { space } from '@windoor/presets/tokens';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useT } from '@/i18n';
import { IconButton, Screen } from '@/ui';
import { Canvas } from './canvas';
import { DetailsCard } from './details-card';
import { LayoutTools } from './layout-tools';
import { PaneTools } from './pane-tools';
import { PhotosCard } from './photos-card';
import { PriceBar } from './price-bar';
import { ProductCard } from './product-card';
import { FrameSizeInputs } from './size-inputs';
import type { Sketch } from './sketch';
import { useEditor } from './use-editor';

interface Props {
  start: Sketch;
  priceList: PriceList;
  photoKeys: string[];
  saveLabel: string;
  notice?: ReactNode;
  onChange: (sketch: Sketch) => void;
  onSave: (sketch: Sketch) => Promise<void>;
}

export function EditorView({
  start,
  priceList,
  photoKeys,
  saveLabel,
  notice,
  onChange,
  onSave,
}: Props) {
  const t = useT();
  const editor = useEditor(start, onChange);
  const { design } = editor.sketch;
  const series = findSeries(priceList, design.seriesId);

  return (
    <Screen
      title={t('drawing.title')}
      subtitle={t('drawings.view.inside')}
      scroll={false}
      actions={
        <>
          <IconButton
            icon={Undo2}
            label={t('common.undo')}
            onPress={editor.undo}
            disabled={!editor.canUndo}
          />
          <IconButton
            icon={Redo2}
            label={t('drawing.redo')}
            onPress={editor.redo}
            disabled={!editor.canRedo}
          />
        </>
      }
      footer={<PriceBar editor={editor} series={series} label={saveLabel} onSave={onSave} />}
    >
      <View style={styles.board}>
        <FrameSizeInputs editor={editor} />
        <Canvas editor={editor} swatch={swatchOf(series, design.colour)} />
      </View>
      <ScrollView
        style={styles.tools}
        contentContainerStyle={styles.toolList}
        keyboardShouldPersistTaps="handled"
      >
        {notice}
        <LayoutTools editor={editor} />
        <PaneTools editor={editor} series={series} />
        <ProductCard editor={editor} series={series} catalogue={priceList.series} />
        <DetailsCard editor={editor} />
        <PhotosCard editor={editor} photoKeys={photoKeys} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1.1, gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  tools: { flex: 1 },
  toolList: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
