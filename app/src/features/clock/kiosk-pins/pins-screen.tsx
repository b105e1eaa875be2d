import type { Reply } from '@attendance/contract';
import { MINUTE } from '@attendance/domain/calendar';
import { byName } from '@attendance/domain/typed';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Loaded, useAction, useDevice, useDraft, useQuery } from '#runtime';
import { Button, ListRow, ListScreen, Notice, Screen, Text, useConfirm } from '#ui';
import { useNamesakeHint } from '../kiosk';
import { DrawPinsCard } from './draw-pins-card';
import { pinSlipsHtml } from './pin-slips';
import { strings } from './strings';

/** Long enough to get over a reload, and short because each PIN clocks someone in. */
const KEPT_MS = 15 * MINUTE;

export default function PinsScreen(): ReactNode {
  const t = useStrings(strings);
  const hintOf = useNamesakeHint();
  const { language } = useFormat();
  const { files } = useDevice();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const pins = useQuery('listPins', { query: { limit: 1 } });
  const [drawn = [], setDrawn] = useDraft<Reply<'drawPins'>['items']>('pins', KEPT_MS);
  const [isPrinted, setIsPrinted] = useState(false);
  const print = useAction(async () => {
    await files.print(pinSlipsHtml(drawn, language));
    setIsPrinted(true);
  });

  usePreventRemove(drawn.length > 0 && !isPrinted, async ({ data }) => {
    if (await confirm({ ...t.leaveQuestion, destructive: true })) navigation.dispatch(data.action);
  });

  if (drawn.length === 0)
    return (
      <Screen title={t.pins}>
        <Loaded query={pins}>
          {({ counts }) =>
            counts && (
              <DrawPinsCard counts={counts} onDrawn={(people) => setDrawn(people.sort(byName()))} />
            )
          }
        </Loaded>
      </Screen>
    );

  return (
    <ListScreen
      title={t.pins}
      above={<Notice title={t.made(drawn.length)} body={t.madeHint} />}
      items={drawn}
      keyOf={({ id }) => id}
      renderItem={(person) => (
        <ListRow
          title={person.displayName}
          subtitle={hintOf(person)}
          trailing={<Text variant="figure">{person.pin}</Text>}
        />
      )}
      footer={<Button label={t.print} icon={Printer} busy={print.busy} onPress={print.run} />}
    />
  );
}
