const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

/** Chat, mail and contacts programs put zero-width and direction marks around what they copy. */
export const visibleText = text => text.replace(INVISIBLE, '').trim();
