import { axisText } from '@windoor/locales';
import { useState } from 'react';
import { View } from 'react-native';
import { BarChart as KitBarChart } from 'react-native-chart-kit/v2';
import { useT } from '@/i18n';
import { fontFamily, useTheme } from '@/theme';

const HEIGHT = 200;

interface BarChartProps {
  title: string;
  points: { label: string; value: number }[];
}

export function BarChart({ title, points }: BarChartProps) {
  const t = useT();
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const spoken = points.map(({ label, value }) => `${label}: ${value}`).join(', ');
  return (
    <View
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <KitBarChart
          data={points}
          xKey="label"
          yKey="value"
          width={width}
          height={HEIGHT}
          barRadius={4}
          formatYLabel={(value) => (Number.isInteger(value) ? axisText(value, t) : '')}
          accessibilityLabel={`${title}. ${spoken}`}
          theme={{
            background: theme.surface,
            plotBackground: theme.surface,
            grid: theme.border,
            axis: theme.border,
            text: theme.text,
            mutedText: theme.muted,
            series: [theme.accent],
            typography: { fontFamily },
          }}
        />
      )}
    </View>
  );
}
