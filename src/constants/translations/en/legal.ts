export const legal = {
  contact: 'Questions? Write to {{email}}.',
  terms: {
    title: 'Terms of use',
    sections: {
      role: {
        title: 'What Baraha is',
        body: 'Baraha shows adverts and lets people contact each other. We aren’t a party to any sale or lease, and an accepted offer is not a contract. You must be 18 or over.',
      },
      adverts: {
        title: 'Your adverts',
        body: 'List only what you may lawfully sell or let, with true details, your own photos and any permit that the law requires. Adverts expire after 90 days unless you renew them.',
      },
      conduct: {
        title: 'Conduct',
        body: 'Fraud, abuse, spam and offensive content aren’t tolerated. Moderators may reject or remove content and suspend accounts. You can report or block anyone.',
      },
      money: {
        title: 'Boosts and the wallet',
        body: 'The wallet pays for boosts only, and can’t be withdrawn or transferred. Unused days aren’t refunded when a boost is replaced or its listing ends.',
      },
    },
  },
  privacy: {
    title: 'Privacy policy',
    sections: {
      collected: {
        title: 'What we keep',
        body: 'Your name, phone or e-mail, language, listings, requests, saved items, chats, reviews and payment records. Card numbers never reach us. Crash reports leave out your contact details.',
      },
      seen: {
        title: 'Who sees it',
        body: 'Your name, listings, map pins, requests and reviews are public. Your number goes only to signed-in users, and only if you turn on calls or WhatsApp. Our service providers may process data outside the UAE.',
      },
      identity: {
        title: 'Identity checks',
        body: 'ID photos and selfies are taken only with your consent, are seen only by moderators, and are deleted 30 days after the decision.',
      },
      rights: {
        title: 'Your rights',
        body: 'You can correct your details or delete your account in Settings. If it is suspended, we keep a coded form of its phone and e-mail for a year. Write to us for a copy of your data, or to object to how it’s used.',
      },
    },
  },
};
