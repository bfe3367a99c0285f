import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { makeDay, type Day } from '@set-defteri/domain/calendar';
import { useEffect, useEffectEvent, useState } from 'react';
import { Button, Modal, Platform, PlatformColor, StyleSheet, View } from 'react-native';
import type { DatePickerProps } from '../../ports/date-picker';

// The calendars work in the phone's own time zone. Noon exists on every day of every zone.
const noonOf = (day: Day) => new Date(`${day}T12:00:00`);
const dayAt = (date: Date) => makeDay(date.getFullYear(), date.getMonth() + 1, date.getDate());

const MONDAY = 1;

function AndroidDatePicker({ value, latest, onClose }: DatePickerProps) {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    DateTimePickerAndroid.open({
      value: noonOf(value),
      maximumDate: latest && noonOf(latest),
      firstDayOfWeek: MONDAY,
      onValueChange: (_, date) => close(dayAt(date)),
      onDismiss: () => close(null),
    });
  }, [value, latest]);
  return null;
}

/** Turning the month changes the value too, so a button says when the person is done. */
function IosDatePicker({ value, latest, language, labels, onClose }: DatePickerProps) {
  const [date, setDate] = useState(noonOf(value));
  return (
    <Modal transparent animationType="fade" onRequestClose={() => onClose(null)}>
      <View style={styles.scrim}>
        <View style={[styles.dialog, { backgroundColor: PlatformColor('secondarySystemGroupedBackground') }]}>
          <DateTimePicker
            display="inline"
            locale={language === 'tr' ? 'tr-TR' : 'en-GB'}
            value={date}
            maximumDate={latest && noonOf(latest)}
            onValueChange={(_, picked) => setDate(picked)}
          />
          <View style={styles.buttons}>
            <Button title={labels.cancel} onPress={() => onClose(null)} />
            <Button title={labels.done} onPress={() => onClose(dayAt(date))} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

export const DatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#00000099' },
  dialog: { padding: 8, borderRadius: 8 },
  buttons: { flexDirection: 'row', justifyContent: 'space-between' },
});
