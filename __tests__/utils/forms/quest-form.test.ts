import { createParser } from '../../support/report-values'
import { findSpecies } from '../../../src/domain/species'

const vulpix = findSpecies(37, 'Alola')
const parseQuest = createParser('quest', {
    task: 'Win a raid',
    rewardItem: 'Rare Candy',
    rewardSpecies: vulpix,
})

describe('the quest form', () => {
    it.each([
        ['item', 'Rare Candy'],
        ['creature', vulpix.key],
        ['dust', 'Stardust'],
        ['xp', 'XP'],
    ])('sends a reward of type %s as %s', (rewardType, expected) => {
        expect(parseQuest({ rewardType }).output.rewardRef).toBe(expected)
    })

    it('sends a pasted task as one line', () => {
        expect(parseQuest({ task: ' Win\r\na\traid\n' }).output.task).toBe(
            'Win a raid',
        )
    })

    it.each([' ', 'x'.repeat(121)])('rejects the task %j', task => {
        expect(parseQuest({ task }).errors.task).toBeDefined()
    })

    it('accepts an amount with a thousands separator', () => {
        expect(parseQuest({ rewardAmount: '1,500' }).output.rewardAmount).toBe(
            1500,
        )
    })

    it.each(['0', '1000001', 'three'])(
        'rejects the amount %s',
        rewardAmount => {
            expect(
                parseQuest({ rewardAmount }).errors.rewardAmount,
            ).toBeDefined()
        },
    )

    it('ignores the hidden amount of a creature', () => {
        expect(
            parseQuest({ rewardType: 'creature', rewardAmount: 'x' }).output
                .rewardAmount,
        ).toBeUndefined()
    })

    it.each([
        ['item', 'rewardItem'],
        ['creature', 'rewardSpecies'],
    ])('requires the reward of type %s', (rewardType, name) => {
        expect(
            parseQuest({ rewardType, [name]: null }).errors[name],
        ).toBeDefined()
    })
})
