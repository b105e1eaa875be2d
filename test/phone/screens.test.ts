import { readdirSync, readFileSync } from 'node:fs';
import { ROLES } from '@attendance/contract';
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

it('has no lone space in any markup, even in a part that no test draws', () => {
  const source = `${__dirname}/../../app/src`;
  const withOne = readdirSync(source, { recursive: true, encoding: 'utf8' }).filter(
    (file) => file.endsWith('.tsx') && readFileSync(`${source}/${file}`, 'utf8').includes("{' '}"),
  );
  expect([...withOne]).toEqual([]);
});

const AUDIENCES = ['visitor', 'newcomer', 'display', ...ROLES];

it("opens every declared screen by its link, and each role's tabs", async () => {
  const { phoneOf, pathParams } = await visitWorkplace('busy');
  const errors = jest.spyOn(console, 'error');
  const opened = new Set();
  const faults = [];

  for (const audience of AUDIENCES) {
    const app = launch(await phoneOf(audience));
    const { home, stacked } = require('../../app/src/shell/screen-map').screenMapFor(audience);
    await app.screen.findAllByRole('heading');

    // Once is enough, except that an employee has their own view of what a manager opens too.
    const wanted = stacked.filter(({ name }) => audience === 'employee' || !opened.has(name));
    for (const { name, path, component } of [...home, ...wanted]) {
      app.openLink(home[0].path);
      app.openLink(
        path.replace(/:(\w+)\??/g, (_, param) => {
          expect(pathParams).toHaveProperty(param);
          return pathParams[param];
        }),
      );

      const shown = app.until(() => {
        const hosts = app.views(component).at(-1)?.findAll(isHost) ?? [];
        const has = (prop, value) => hosts.some(({ props }) => props[prop] === value);
        expect({
          name,
          hasHeading: has('role', 'heading'),
          isLoading: has('role', 'progressbar') && has('aria-label', 'Loading'),
          hasFailed: has('children', "Couldn't load this"),
        }).toEqual({ name, hasHeading: true, isLoading: false, hasFailed: false });
      });
      await shown.catch(({ message }) => faults.push(message));
      faults.push(...strayTextIn(app.screen.UNSAFE_root).map((text) => `${name}: "${text}"`));
      opened.add(name);
    }
  }

  const declared = Object.values(require('../../app/src/shell/features')).flatMap(({ screens }) =>
    Object.keys(screens),
  );
  expect(faults).toEqual([]);
  expect(opened).toEqual(new Set(declared));
  expect(errors.mock.calls).toEqual([]);
}, 900_000);
