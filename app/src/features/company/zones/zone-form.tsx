import { zoneSchema, type Zone } from '@attendance/contract';
import type { Point } from '@attendance/domain/zones';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useStrings } from '#i18n';
import { FormScreen, RemoveButton, typed, useForm, useGo, useWrite } from '#runtime';
import { Card, TextField } from '#ui';
import { MapCard } from './map-card';
import { MyPositionButton } from './my-position-button';
import { strings } from './strings';
import { ZoneDependants } from './zone-dependants';

const DEFAULT_RADIUS_M = 100;

const schema = z.object({
  name: zoneSchema.shape.name,
  centre: typed.point,
  radiusM: typed.number.pipe(zoneSchema.shape.radiusM),
});

/** Six places are a tenth of a metre. */
const writePoint = ({ lat, lng }: Point): string =>
  [lat, lng].map((degrees) => Number(degrees.toFixed(6))).join(', ');

interface ZoneFormProps {
  zone: Zone | undefined;
  otherZones: Zone[];
  mapStyleUrl: string;
}

export function ZoneForm({ zone, otherZones, mapStyleUrl }: ZoneFormProps): ReactNode {
  const t = useStrings(strings);
  const write = useWrite();
  const go = useGo();

  const form = useForm({
    schema,
    defaults: {
      name: zone?.name ?? '',
      centre: zone ? writePoint(zone) : '',
      radiusM: String(zone?.radiusM ?? DEFAULT_RADIUS_M),
    },
    record: zone && {
      revision: zone.revision,
      lines: [zone.name, writePoint(zone), `${zone.radiusM} m`],
    },
    async save({ centre, ...details }, revision) {
      const body = { ...details, ...centre };
      await (zone
        ? write('updateZone', { params: { id: zone.id }, body, revision })
        : write('createZone', { body }));
      go.back();
    },
  });

  const centre = schema.shape.centre.safeParse(form.values.centre).data;
  const radiusM = schema.shape.radiusM.safeParse(form.values.radiusM).data ?? DEFAULT_RADIUS_M;
  const place = (point: Point): void => form.field('centre').onChange(writePoint(point));

  return (
    <FormScreen title={zone ? t.edit : t.add} form={form} submitLabel={t.save}>
      <MapCard
        styleUrl={mapStyleUrl}
        zone={centre ? { ...centre, radiusM } : null}
        otherZones={otherZones}
        onPlace={place}
      />
      <MyPositionButton onFound={place} />
      <Card gap={16}>
        <TextField label={t.name} {...form.field('name')} />
        <TextField
          label={t.centre}
          hint={t.centreHint}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          {...form.field('centre')}
        />
        <TextField
          label={t.radius}
          hint={t.radiusHint}
          inputMode="numeric"
          {...form.field('radiusM')}
        />
      </Card>
      {zone && (
        <RemoveButton
          label={t.delete}
          question={t.deleteTitle(zone.name)}
          consequence={t.deleteBody}
          preview={<ZoneDependants zoneId={zone.id} isLast={otherZones.length === 0} />}
          form={form}
          remove={() => write('archiveZone', { params: { id: zone.id }, revision: zone.revision })}
        />
      )}
    </FormScreen>
  );
}
