import type { Leave } from '@attendance/contract';
import { useClient, useForm, usePreview, useWrite, type Form, type Preview } from '#runtime';
import { offerCover } from '../../open-shifts';
import {
  countDraft,
  leaveDraftSchema,
  NO_LEAVE,
  type CountedLeave,
  type LeaveDraft,
  type TypedLeave,
} from './leave-draft';

export type LeaveForm = Form<TypedLeave, LeaveDraft>;

/** A form for one person's leave, and what it counts as it stands. */
export function useLeaveForm(
  memberId: string,
  defaults: Partial<TypedLeave>,
  onSaved: (leave: Leave) => void,
  guarded = true,
): { form: LeaveForm; preview: Preview<CountedLeave> } {
  const { api } = useClient();
  const write = useWrite();
  const form = useForm({
    schema: leaveDraftSchema,
    defaults: { ...NO_LEAVE, ...defaults },
    guarded,
    async save(draft): Promise<void> {
      // Counting again after a save whose reply was lost would only find the leave in its own way.
      const { body } = preview.answer ?? (await countDraft(api, { ...draft, memberId }));
      const leave = await write('createLeave', { body: { ...body, note: draft.note } });
      onSaved(leave);
      if (leave.status === 'approved') offerCover(leave);
    },
  });
  const draft = form.read();
  const preview: Preview<CountedLeave> = usePreview(
    draft ? { ...draft, memberId, note: undefined } : null,
    countDraft,
  );
  return { form, preview };
}
