import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Scrolling tabs that keep the selected one in view. `tabs` lists `{ key, label }`. */
export function TabBar({ tabs, selectedKey, onSelect }) {
  const scrollViewRef = useRef(null);
  const [centers, setCenters] = useState({});
  const { width } = useWindowDimensions();
  const selectedCenter = centers[selectedKey] ?? 0;

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: Math.max(0, selectedCenter - width / 2) });
  }, [selectedCenter, width]);

  function storeCenter(key, layout) {
    setCenters((previous) => ({ ...previous, [key]: layout.x + layout.width / 2 }));
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
      >
        {tabs.map(({ key, label }) => {
          const isSelected = key === selectedKey;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isSelected}
              onLayout={({ nativeEvent }) => storeCenter(key, nativeEvent.layout)}
              onPress={() => onSelect(key)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <AppText variant="label" color={isSelected ? colors.primary : colors.textSecondary}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.card },
  tab: {
    minHeight: 46,
    justifyContent: 'center',
    paddingHorizontal: spacing.md + 2,
    paddingTop: 3,
    borderBottomWidth: 3,
    borderBottomColor: colors.card,
  },
  selectedTab: { borderBottomColor: colors.primary },
});
