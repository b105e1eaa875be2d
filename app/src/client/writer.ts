import { routes, type AnyInput, type Route, type RouteName } from '@attendance/contract';
import { failedWith, isRefusal } from './api-error';

/** Gives each write an id, and the same id again for as long as nobody knows whether it was made. */
export function createWriter(
  call: (name: RouteName, input: object) => Promise<unknown>,
  newId: () => string,
): (name: RouteName, input: AnyInput) => Promise<unknown> {
  const unanswered = new Map<string, { writeId: string; sent: Set<string> }>();
  /** What its own writes have made of the revision that the screen still shows. */
  const ownRevisions = new Map<string, number>();

  return async (name, input) => {
    const route: Route = routes[name];
    const text = JSON.stringify(input);
    // An edited try at a create keeps the id too, since another id could make a second record.
    const intent = route.once === 'create' ? name : name + text;
    const { writeId, sent } = unanswered.get(intent) ?? {
      writeId: newId(),
      sent: new Set<string>(),
    };
    const wasInDoubt = sent.size > 0;
    unanswered.set(intent, { writeId, sent: sent.add(text) });

    const shown = JSON.stringify([name, input.params, input.revision]);
    const revision = ownRevisions.get(shown) ?? input.revision;
    try {
      const reply = await call(name, { ...input, writeId, revision, isEdited: sent.size > 1 });
      unanswered.delete(intent);
      if (revision !== undefined) ownRevisions.set(shown, revision + 1);
      return reply;
    } catch (error) {
      if (failedWith(error, 'saved_earlier') || (isRefusal(error) && !wasInDoubt))
        unanswered.delete(intent);
      throw error;
    }
  };
}
