import { randomUUID } from 'node:crypto';

// What each provider has to do. To try your own adapter, call its contract from a test.

/** For a `MailSender` or an `SmsSender`. `received` lists what has arrived. */
export const senderContract = setUp =>
  test('a sender delivers the text to its recipient', async () => {
    const { sender, to, received } = await setUp();
    await sender.send({ to, subject: 'Code', text: '135790 is your code' });
    expect(await received()).toContainEqual(
      expect.objectContaining({ to, text: expect.stringContaining('135790') }),
    );
  });

/** For a `CardEntry` and the `PaymentProcessor` that takes its tokens. */
export const paymentContract = setUp =>
  describe('a card entry and its processor', () => {
    const pay = async behaviour => {
      const { processor, entryThat } = await setUp();
      const charge = {
        reference: randomUUID(),
        amountFils: 9900,
        cardToken: await entryThat(behaviour).collect(9900),
      };
      return { processor, ...charge, result: await processor.charge(charge) };
    };

    test('charge a good card by a token, and find the payment again', async () => {
      const { processor, reference, cardToken, result } = await pay('pays');
      expect(cardToken).not.toMatch(/^[\d ]{13,}$/);
      expect(result).toEqual({
        status: 'succeeded',
        paymentRef: expect.any(String),
      });
      expect(await processor.lookUp(reference)).toEqual(result);
    });

    test('answer a declined card without throwing', async () => {
      const { processor, reference, result } = await pay('declines');
      expect([result, await processor.lookUp(reference)]).toEqual([
        { status: 'declined' },
        { status: 'declined' },
      ]);
    });

    test('know nothing of a payment that was cancelled', async () => {
      const { processor, entryThat } = await setUp();
      expect(await entryThat('cancels').collect(9900)).toBeNull();
      expect(await processor.lookUp(randomUUID())).toEqual({
        status: 'unknown',
      });
    });
  });

/** For a `MediaStore`, signed in as `userId`, and the `MediaVault` behind it. */
export const mediaContract = setUp =>
  describe('a media store and its vault', () => {
    const fileOf = (text, details = {}) => ({
      id: randomUUID(),
      uri: `data:image/jpeg,${text}`,
      type: 'image',
      mimeType: 'image/jpeg',
      confidential: false,
      ...details,
    });
    const served = url =>
      fetch(url).then(response => (response.ok ? response.text() : null));
    const uploaded = async details => {
      const parts = await setUp();
      const progress = [];
      return {
        ...parts,
        progress,
        ...(await parts.store.upload(fileOf('first', details), share =>
          progress.push(share),
        )),
      };
    };

    test('serve an upload, and never change its bytes', async () => {
      const { store, id, url, progress } = await uploaded();
      await store.upload(fileOf('second', { id }), () => {}).catch(() => {});
      expect([progress.at(-1), await served(url)]).toEqual([1, 'first']);
    });

    test('finish a failed upload on retry', async () => {
      const { store, failNextUpload } = await setUp();
      const file = fileOf('again');
      failNextUpload();
      await expect(store.upload(file, () => {})).rejects.toThrow();
      expect(await served((await store.retry(file.id)).url)).toBe('again');
    });

    test('let only its uploader claim a file, and then keep it from them', async () => {
      const { store, vault, userId, id, url } = await uploaded();
      expect(await vault.claim(id, 'someone-else')).toBeNull();
      expect(await vault.claim(id, userId)).toEqual({
        item: { id, url, type: 'image' },
        confidential: false,
      });
      await store.remove(id).catch(() => {});
      expect(await served(url)).toBe('first');
      await vault.remove(id);
      await vault.remove(id);
      expect(await served(url)).toBeNull();
    });

    test('let the uploader remove an unclaimed file', async () => {
      const { store, id, url } = await uploaded();
      await store.remove(id);
      expect(await served(url)).toBeNull();
    });

    test('serve a confidential file only by a brief link, until its owner is erased', async () => {
      const { vault, userId, id, url } = await uploaded({ confidential: true });
      const link = await vault.briefLink(id);
      expect([await served(url), await served(link)]).toEqual([null, 'first']);
      expect((await fetch(link)).headers.get('cache-control')).toContain(
        'no-store',
      );
      await vault.removeAllOf(userId);
      expect(await served(link)).toBeNull();
    });
  });

/** For a `PushGateway`. `notify` sends its user a notification; `shown` waits for an alert. */
export const pushContract = setUp =>
  test('a push gateway shows a new notification in the words that the app gives', async () => {
    const { gateway, notify, shown } = await setUp();
    expect(await gateway.register()).toBe('granted');
    const stop = gateway.onMessage(({ code }) => ({
      title: code,
      body: 'Worded by the app',
      onOpen: () => {},
    }));
    await notify('listingApproved');
    expect(await shown).toMatchObject({
      title: 'listingApproved',
      body: 'Worded by the app',
    });
    stop();
  });
