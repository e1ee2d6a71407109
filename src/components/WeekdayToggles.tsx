import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/AppText';
import { playHaptic } from '~/components/haptics';
import { PressableOpacity } from '~/components/PressableOpacity';
import { ALL_DAYS } from '~/domain/schedule';
import { DAYS_FROM_MONDAY } from '~/domain/scheduleFormat';
import { createThemedStyles, MIN_TOUCH_SIZE, radius } from '~/theme';

const CELL_PADDING = 2;
const MAX_INITIAL_FONT_SCALE = 1.4;

type Props = {
  repeatDays: number[];
  onChange: (repeatDays: number[]) => void;
};

export function WeekdayToggles({ repeatDays, onChange }: Props): ReactElement {
  const styles = useStyles();

  function setDaySelected(changedDay: number, isSelected: boolean): void {
    playHaptic('selection');
    onChange(
      ALL_DAYS.filter((day) =>
        day === changedDay ? isSelected : repeatDays.includes(day),
      ),
    );
  }

  return (
    <View style={styles.row}>
      {DAYS_FROM_MONDAY.map(({ day, name }) => {
        const isSelected = repeatDays.includes(day);
        return (
          <PressableOpacity
            key={day}
            role="checkbox"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => setDaySelected(day, !isSelected)}
            style={styles.cell}
          >
            <View style={[styles.circle, isSelected && styles.selectedCircle]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'onAccent' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={MAX_INITIAL_FONT_SCALE}
              >
                {name.charAt(0)}
              </AppText>
            </View>
          </PressableOpacity>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -CELL_PADDING,
  },
  cell: {
    flex: 1,
    maxWidth: MIN_TOUCH_SIZE + 2 * CELL_PADDING,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: CELL_PADDING,
  },
  circle: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
  selectedCircle: { backgroundColor: colors.accent },
}));
