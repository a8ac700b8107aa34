/** Returns text in lower case and without accents, for searching. */
export const normalizeText = (text: string): string =>
    text
        .normalize('NFD')
        .toLowerCase()
        .replace(/[\u0300-\u036f]/g, '')
