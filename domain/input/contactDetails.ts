import { plainText } from './text';

const LINK =
  /https?:\/\/|www\.|\w@\w|\w\.(?:com|net|org|ae|me|io|co|ly|app|link|info|shop|xyz|store|online|site|biz|club|cc|tv|to|gl|page|top|vip|cars|homes)\b/;
const PHONE = /(?:\+|\b0|\b971|\b5)(?:[\s()./_\u2010-\u2015-]{0,3}\d){8,14}/g;

/** The links, e-mail addresses and phone numbers that a text holds. */
export const contactDetailsIn = (text: string): string[] => {
  const plain = plainText(text).toLowerCase();
  const phones = plain.match(PHONE) ?? [];
  return [
    ...plain.split(/\s+/).filter(word => LINK.test(word)),
    ...phones.map(phone => phone.replace(/\D/g, '')),
  ];
};
