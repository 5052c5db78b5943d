/** What the app hands to the rest of the phone: a link, a share, an alert. */
export const handOffs = new BroadcastChannel('hand-offs');

export const handOff = async (what: string): Promise<void> => {
  console.info(what);
  handOffs.postMessage(what);
};
