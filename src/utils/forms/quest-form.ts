import {
    PLACE_ERROR,
    type PlaceValues,
    type ReportParser,
} from './report-fields'
import type { Quest, ReportDraft, RewardType } from '../../types/models'
import { isBlankOrInRange, parseInteger } from '../parse-number'
import type { Species } from '../../types/species'
import { findSpeciesByKey } from '../../domain/species'
import { hasErrors } from './resolver'
import { toSingleLine } from './single-line'

const MAX_TASK_LENGTH = 120
const MAX_REWARD_AMOUNT = 1_000_000

export const QUEST_ITEM_GROUPS = {
    balls: ['Poké Ball', 'Great Ball', 'Ultra Ball'],
    potions: ['Potion', 'Super Potion', 'Hyper Potion', 'Max Potion'],
    revives: ['Revive', 'Max Revive'],
    berries: [
        'Razz Berry',
        'Nanab Berry',
        'Pinap Berry',
        'Golden Razz Berry',
        'Silver Pinap Berry',
    ],
    candy: ['Rare Candy', 'Species Candy'],
    energy: ['Mega Energy'],
}

interface QuestValues {
    task: string
    rewardType: RewardType
    rewardItem: string | null
    rewardSpecies: Species | null
    rewardAmount: string
}

export type QuestFormValues = PlaceValues & QuestValues

export const QUEST_FORM_DEFAULTS: QuestValues = {
    task: '',
    rewardType: 'item',
    rewardItem: null,
    rewardSpecies: null,
    rewardAmount: '',
}

export const getQuestFormValues = ({
    task,
    rewardType,
    rewardRef,
    rewardAmount,
}: Quest): QuestValues => ({
    task,
    rewardType,
    rewardItem: rewardType === 'item' ? rewardRef : null,
    rewardSpecies:
        rewardType === 'creature'
            ? (findSpeciesByKey(rewardRef) ?? null)
            : null,
    rewardAmount: String(rewardAmount ?? ''),
})

const findTaskError = (task: string): string | undefined => {
    if (task === '') return 'Type the task as the game shows it.'
    return task.length > MAX_TASK_LENGTH
        ? `Keep the task to ${MAX_TASK_LENGTH} characters.`
        : undefined
}

export const parseQuestForm: ReportParser<
    QuestFormValues,
    ReportDraft<'quest'>
> = values => {
    const { place, rewardType } = values
    const task = toSingleLine(values.task).trimEnd()
    const isCreature = rewardType === 'creature'
    const rewardRef = {
        item: values.rewardItem,
        creature: values.rewardSpecies?.key,
        dust: 'Stardust',
        xp: 'XP',
    }[rewardType]
    const rewardAmount = isCreature
        ? undefined
        : parseInteger(values.rewardAmount)
    const errors = {
        place: place ? undefined : PLACE_ERROR,
        task: findTaskError(task),
        [isCreature ? 'rewardSpecies' : 'rewardItem']: rewardRef
            ? undefined
            : 'Choose the reward.',
        rewardAmount: isBlankOrInRange(rewardAmount, 1, MAX_REWARD_AMOUNT)
            ? undefined
            : 'Use a whole number from 1 to 1,000,000.',
    }
    if (!place || !rewardRef || hasErrors(errors)) return { errors }
    return {
        output: {
            type: 'quest',
            placeId: place.id,
            task,
            rewardType,
            rewardRef,
            rewardAmount,
        },
    }
}
