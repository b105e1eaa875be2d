import { routes, type Display, type Zone } from '@attendance/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { commonStrings, useStrings } from '#i18n';
import { FormProblem, Loaded, useClient, useForm, useGo, useQuery, useWrite } from '#runtime';
import { Button, EmptyState, Select, Sheet, TextField } from '#ui';
import { strings } from './strings';

const schema = routes.addDisplay.body.pick({ name: true, zoneId: true });

interface DisplaySheetProps {
  /** With none, a new one. */
  display?: Display;
  onClose: () => void;
}

export function DisplaySheet({ display, onClose }: DisplaySheetProps): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const zones = useQuery('listZones');

  function addZone(): void {
    onClose();
    go.to('Zone');
  }

  return (
    <Sheet title={display ? t.nameAndZone : t.add} onClose={onClose}>
      <Loaded query={zones}>
        {({ items }) =>
          items.length > 0 ? (
            <DisplayForm display={display} zones={items} onClose={onClose} />
          ) : (
            <EmptyState
              icon={MapPin}
              {...t.needsZone}
              action={{ label: t.addZone, onPress: addZone }}
            />
          )
        }
      </Loaded>
    </Sheet>
  );
}

function DisplayForm({
  display,
  zones,
  onClose,
}: DisplaySheetProps & { zones: Zone[] }): ReactNode {
  const t = useStrings(strings);
  const common = useStrings(commonStrings);
  const { api } = useClient();
  const write = useWrite();
  const go = useGo();
  const form = useForm({
    schema,
    defaults: { name: display?.name ?? t.usualName, zoneId: display?.zoneId ?? zones[0]?.id ?? '' },
    record: display && { revision: display.revision, lines: [display.name, display.zoneName] },
    async save(body, revision) {
      if (display) await write('updateDisplay', { params: { id: display.id }, body, revision });
      const { id } = display ?? (await write('addDisplay', { body }));
      await api.refresh('listDisplays').catch(() => undefined);
      onClose();
      go.to('Display', { displayId: id });
    },
    guarded: false,
  });

  return (
    <>
      <TextField label={t.name} {...form.field('name')} />
      <Select
        label={t.zone}
        options={zones.map(({ id, name }) => ({ value: id, label: name }))}
        {...form.field('zoneId')}
      />
      <FormProblem form={form} />
      <Button label={display ? common.save : t.getCode} busy={form.saving} onPress={form.submit} />
    </>
  );
}
