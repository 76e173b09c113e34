/** An installed app already has its code on the phone; only the web twin has work to do. */
export const keepAppOffline: (offerUpdate: (update: () => void) => void) => void = () => undefined;
