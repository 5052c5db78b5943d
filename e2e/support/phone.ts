import { PREVIEW_URL } from '../../dev/addresses';

export const PHOTOS = ['a', 'b', 'c'].map(
  name => `dev/pictures/samples/${name}.jpg`,
);

/** One person's phone. Everything is found by what it says, on the screen in front. */
export const phoneOf = page => {
  const inFront = locator =>
    locator
      .filter({ visible: true })
      .and(page.locator(':not([aria-hidden="true"] *)'));
  const byRole = role => name => page.getByRole(role, { name, exact: true });
  const button = byRole('button');
  const field = name => byRole('textbox')(name).or(byRole('searchbox')(name));

  return {
    page,
    button,
    field,
    link: byRole('link'),
    tab: byRole('tab'),
    radio: byRole('radio'),
    checkbox: byRole('checkbox'),
    toggle: byRole('switch'),
    heading: byRole('heading'),
    text: text => inFront(page.getByText(text, { exact: true })),
    byId: id => inFront(page.getByTestId(id)),
    tap: name => button(name).last().click(),
    confirm: name =>
      page.getByRole('alertdialog').getByRole('button', { name }).click(),
    drag: async (from, to) => {
      await page.mouse.move(...from);
      await page.mouse.down();
      await page.mouse.move(...to, { steps: 20 });
      await page.mouse.up();
    },
    /** Opens a link in the running app, without a restart. */
    follow: path =>
      page.evaluate(url => {
        history.pushState(null, '', url);
        dispatchEvent(new PopStateEvent('popstate'));
      }, path),
    fill: async values => {
      for (const [name, value] of Object.entries(values)) {
        await field(name).fill(value);
      }
    },
    pickFiles: async (name, files) => {
      const chooser = page.waitForEvent('filechooser');
      await button(name).click();
      await (await chooser).setFiles(files);
    },
    flipSwitch: (name, value) =>
      page.evaluate(
        pair => localStorage.setItem(...pair),
        [`preview.${name}`, value],
      ),
    /** What the app next hands to the rest of the phone. */
    handOff: async start =>
      (
        await page.waitForEvent('console', message =>
          message.text().startsWith(start),
        )
      ).text(),
    /** All that the app keeps on the phone, as one text. */
    stored: () =>
      page.evaluate(async () => {
        // Opening it before the app has would create it empty.
        if (
          !(await indexedDB.databases()).some(({ name }) => name === 'baraha')
        ) {
          return '';
        }
        const result = request =>
          new Promise(
            resolve => (request.onsuccess = () => resolve(request.result)),
          );
        const db = await result(indexedDB.open('baraha'));
        const store = db
          .transaction(db.objectStoreNames[0])
          .objectStore(db.objectStoreNames[0]);
        return (
          await Promise.all([
            result(store.getAllKeys()),
            result(store.getAll()),
          ])
        ).join();
      }),
    goOffline: async () => {
      // A phone has the app installed, so a restart works without a network.
      await page.context().route(`${PREVIEW_URL}/**`, async route => {
        const response = await fetch(route.request().url());
        await route.fulfill({
          body: Buffer.from(await response.arrayBuffer()),
          contentType: response.headers.get('content-type'),
        });
      });
      await page.context().grantPermissions(['local-network-access']);
      await page.context().setOffline(true);
    },
    goOnline: async () => {
      await page.context().unrouteAll({ behavior: 'wait' });
      await page.context().setOffline(false);
    },
  };
};

export const openPhone = async (
  browser,
  path,
  { as, lang = 'en', before, ...options } = {},
) => {
  const context = await browser.newContext({
    locale: `${lang}-AE`,
    reducedMotion: 'reduce',
    ...options,
  });
  const page = await context.newPage();
  await before?.(page);
  const address = new URL(path, PREVIEW_URL);
  if (as) {
    address.searchParams.set('as', as.id);
  }
  await page.goto(address.href);
  return phoneOf(page);
};
