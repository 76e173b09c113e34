import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { Choice, Choices } from '@/components/ui/Choice';
import { BottomBar, Screen, ScrollBody } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/states';
import { useSlotWeek } from '@/data/branch';
import { chosenSlot } from '@/data/checkout';
import { useLocale } from '@/i18n/use-locale';

export default function PickupScreen(): ReactElement {
  const { t, day, time } = useLocale();
  const [dayIndex, setDayIndex] = useState(0);
  const chosen = chosenSlot.useValue();
  const bar = (
    <BottomBar problem={!chosen && t('checkout.chooseSlot')}>
      <Button label={t('checkout.review')} disabled={!chosen} onPress={() => router.push('/review')} />
    </BottomBar>
  );
  return (
    <Screen band={<TitleBand back title={t('checkout.pickupTitle')} />} bar={bar}>
      <Loaded query={useSlotWeek()}>
        {({ days }) => (
          <ScrollBody>
            <Choices label={t('checkout.pickupTitle')}>
              {days.map(({ date }, index) => (
                <Choice
                  key={date}
                  label={day(date)}
                  selected={index === dayIndex}
                  onPress={() => setDayIndex(index)}
                />
              ))}
            </Choices>
            <Choices label={t('checkout.time')}>
              {days[dayIndex]?.slots.map((slot) => (
                <Choice
                  key={slot.start}
                  label={time(slot.time)}
                  disabled={!slot.bookable}
                  selected={slot.start === chosen?.start}
                  onPress={() => chosenSlot.set(slot)}
                  className="basis-[31%]"
                />
              ))}
            </Choices>
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
