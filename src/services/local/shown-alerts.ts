import type { ItemStorage } from '../../types/dependencies'

const SHOWN_ALERT_IDS_KEY = 'shownAlertIds'
/** Exceeds one GET /alerts response, so an alert that is hidden and then restored is not shown twice. */
const MAX_ID_COUNT = 500

export const readShownAlertIds = async (
    storage: ItemStorage,
): Promise<string[]> =>
    (await storage.getItem(SHOWN_ALERT_IDS_KEY))?.split(',') ?? []

/** Drops the last of alertIds beyond MAX_ID_COUNT. */
export const writeShownAlertIds = (
    storage: ItemStorage,
    alertIds: string[],
): Promise<void> =>
    storage.setItem(
        SHOWN_ALERT_IDS_KEY,
        [...new Set(alertIds)].slice(0, MAX_ID_COUNT).join(','),
    )
