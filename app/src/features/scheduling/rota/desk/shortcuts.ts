import type { GridKeyEvent } from '#ui';
import type { RotaTools } from '../layout-props';

/** Such as "ctrl+shift+z". A Mac's ⌘ counts as Ctrl. */
export function chordOf({ key, ctrlKey, metaKey, shiftKey }: GridKeyEvent): string {
  const held = shiftKey ? 'ctrl+shift+' : 'ctrl+';
  return (ctrlKey || metaKey ? held : '') + key.toLowerCase();
}

/** Props for the view around the whole screen: these keys work wherever the focus is, except in a field or a sheet. */
export function screenShortcuts({ editor, builder }: RotaTools): object {
  const commands: Partial<Record<string, () => void>> = {
    'ctrl+z': editor.undo,
    'ctrl+shift+z': editor.redo,
    'ctrl+y': editor.redo,
    escape: () => builder.setBrush(null),
  };
  return {
    onKeyDown(event: GridKeyEvent): void {
      const command = event.currentTarget.contains(event.target) && commands[chordOf(event)];
      if (!command) return;
      event.preventDefault();
      command();
    },
  };
}
