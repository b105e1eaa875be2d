import { launch } from './app-process';
import { visitWorkplace } from './workplace';

const isHost = (node) => typeof node.type === 'string';

/** A browser draws a bare string anywhere. A phone draws one only inside a `Text`. */
const strayTextIn = (root) =>
  root
    .findAll((node) => node.children.some((child) => typeof child === 'string'))
    .filter((node) => {
      while (!isHost(node)) node = node.parent;
      return node.type !== 'Text';
    })
    .flatMap((node) => node.children.filter((child) => typeof child === 'string'));

it.each(['visitor', 'newcomer', 'employee', 'manager', 'display'])(
  'opens every screen of a %s by its link',
  async (audience) => {
    const { phoneOf, pathParams } = await visitWorkplace('busy');
    const errors = jest.spyOn(console, 'error');
    const app = launch(await phoneOf(audience));
    const { home, stacked } = require('../../app/src/shell/screen-map').screenMapFor(audience);
    await app.screen.findAllByRole('heading');

    for (const { name, path, component } of [...home, ...stacked]) {
      app.openLink(home[0].path);
      app.openLink(
        path.replace(/:(\w+)\??/g, (_, param) => {
          expect(pathParams).toHaveProperty(param);
          return pathParams[param];
        }),
      );

      await app.until(() => {
        const hosts = app.views(component).at(-1)?.findAll(isHost) ?? [];
        const has = (prop, value) => hosts.some(({ props }) => props[prop] === value);
        expect({
          name,
          hasHeading: has('role', 'heading'),
          isLoading: has('role', 'progressbar') && has('aria-label', 'Loading'),
          hasFailed: has('children', "Couldn't load this"),
        }).toEqual({ name, hasHeading: true, isLoading: false, hasFailed: false });
      });
      expect([name, ...strayTextIn(app.screen.UNSAFE_root)]).toEqual([name]);
    }
    expect(errors.mock.calls).toEqual([]);
  },
);
