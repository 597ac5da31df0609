import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { CONDITIONS } from '../../../domain/parts/wear';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { conditionColors, modelColors } from '../../constants/modelColors';
import { colors, radii, spacing } from '../../constants/theme';
import { VIEW_ASPECT_RATIO } from './model/orbit';
import { CONDITION_APPEARANCES } from './partAppearance';

/** Evaluates three and builds the model only after the rest of the tab has been drawn. */
function DeferredViewer(props) {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsReady(true));
    return () => cancelAnimationFrame(frameId);
  }, []);

  if (!isReady)
    return <ActivityIndicator color={colors.textSecondary} style={styles.placeholder} />;
  const { ModelViewer } = require('./ModelViewer');
  return <ModelViewer {...props} />;
}

function Legend({ parts }) {
  return (
    <View style={styles.legend}>
      {CONDITIONS.map((condition) => (
        <View key={condition} accessible style={styles.legendItem}>
          <View style={styles.count}>
            <View style={[styles.dot, { backgroundColor: conditionColors[condition] }]} />
            <AppText variant="heading">
              {parts.filter((part) => part.condition === condition).length}
            </AppText>
          </View>
          <AppText variant="caption" color={colors.textSecondary} align="center">
            {CONDITION_APPEARANCES[condition].label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function ModelCard({ vehicle: { type, fuelType }, ...viewerProps }) {
  return (
    <Card style={styles.card}>
      <View style={styles.stage}>
        <ErrorBoundary>
          <DeferredViewer
            key={`${type} ${fuelType}`}
            type={type}
            fuelType={fuelType}
            {...viewerProps}
          />
          <View style={styles.hint}>
            <Rotate3d color={colors.textSecondaryOnGrey} size={14} />
            <AppText variant="caption" color={colors.textSecondaryOnGrey} style={styles.hintText}>
              Drag to turn, pinch to zoom, tap a part
            </AppText>
          </View>
        </ErrorBoundary>
      </View>
      <Legend parts={viewerProps.parts} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  stage: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: modelColors.backdrop,
  },
  placeholder: { aspectRatio: VIEW_ASPECT_RATIO },
  hint: {
    position: 'absolute',
    bottom: spacing.xs,
    alignSelf: 'center',
    maxWidth: '100%',
    borderRadius: radii.round,
    backgroundColor: modelColors.backdrop,
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  hintText: { flexShrink: 1 },
  legend: { flexDirection: 'row', paddingVertical: spacing.md, paddingHorizontal: spacing.sm },
  legendItem: { flex: 1, alignItems: 'center' },
  count: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 10, height: 10, borderRadius: radii.round },
});
