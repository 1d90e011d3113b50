import type { Point } from '@flipwright/core/geo';
import { MAX_RADIUS_MILES, type BuyBox } from '@flipwright/core/leads';
import { useMemo, useState, type ReactNode } from 'react';
import type { MapPin } from '@/ui/map/types';
import { CAN_SHOW_MAP, PinMap } from '@/ui/map/PinMap';
import { Checkbox, Field, NumberField, Text, type Form } from '@/ui';
import { CenterSearch } from './CenterSearch';

const FIRST_RADIUS_MILES = 3;
const WHOLE_COUNTRY = { lat: 38.5, lng: -96, miles: 1000 };

export function RadiusFields({ form, nearby }: { form: Form<BuyBox>; nearby: Point | null }): ReactNode {
  const { centerLat: lat, centerLng: lng, radiusMi } = form.values;
  const center = useMemo(() => (lat === null || lng === null ? null : { lat, lng }), [lat, lng]);
  const [isOn, setIsOn] = useState(center !== null);
  // A tap moves the circle and leaves the view where it is; a search moves both.
  const [searched, setSearched] = useState(center);
  const miles = radiusMi && radiusMi <= MAX_RADIUS_MILES ? radiusMi : FIRST_RADIUS_MILES;
  const circle = useMemo(() => center && { ...center, miles }, [center, miles]);
  const pins = useMemo(
    (): MapPin[] => (center ? [{ ...center, id: 'center', text: 'Center', label: 'Center', kind: 'subject' }] : []),
    [center],
  );
  const lookingAt = searched ?? nearby;

  const place = (point: Point | null, radius = radiusMi): void =>
    void form.setValues({
      ...form.values,
      centerLat: point?.lat ?? null,
      centerLng: point?.lng ?? null,
      radiusMi: radius,
    });
  const toggle = (isNowOn: boolean): void => {
    setIsOn(isNowOn);
    place(null, isNowOn ? FIRST_RADIUS_MILES : null);
  };
  const pickFound = (point: Point): void => {
    setSearched(point);
    place(point);
  };

  return (
    <>
      <Checkbox
        label="Search within a radius"
        hint="Around a point, beside any ZIP codes"
        value={isOn}
        onChange={toggle}
      />
      {isOn && (
        <>
          <CenterSearch error={form.field('centerLat').error} onPick={pickFound} />
          {CAN_SHOW_MAP ? (
            <Field label="Map" hidesLabel hint={`Tap the map to ${center ? 'move' : 'place'} the center.`}>
              <PinMap
                label="Map of the radius"
                height={240}
                focus={lookingAt ? { ...lookingAt, miles: miles * 1.3 } : WHOLE_COUNTRY}
                pins={pins}
                circle={circle}
                onPressMap={lookingAt ? (point) => place(point) : pickFound}
              />
            </Field>
          ) : (
            center && (
              <Text variant="note">
                Centered on {center.lat.toFixed(4)}, {center.lng.toFixed(4)}
              </Text>
            )
          )}
          <NumberField label="Radius" suffix="miles" {...form.field('radiusMi')} />
        </>
      )}
    </>
  );
}
