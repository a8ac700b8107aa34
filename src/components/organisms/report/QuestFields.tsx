import { REWARD_TYPE_LABELS, listOptions } from '../../../utils/labels'
import ReportField, { type ReportFieldsProps } from './ReportField'
import type { IconName } from '../../../theme/icons'
import { MARKER_COLORS } from '../../../theme/colors'
import OptionPickerField from './OptionPickerField'
import { QUEST_ITEM_GROUPS } from '../../../utils/forms/quest-form'
import React from 'react'
import SegmentedControl from '../../molecules/SegmentedControl'
import SpeciesField from './SpeciesField'
import TextField from '../../molecules/TextField'
import TitledGroup from '../../molecules/TitledGroup'

type ItemGroup = keyof typeof QUEST_ITEM_GROUPS

const ITEM_APPEARANCES: Record<ItemGroup, { icon: IconName; color: string }> = {
    balls: { icon: 'bag-personal', color: MARKER_COLORS.stop },
    potions: { icon: 'bottle-tonic-plus', color: MARKER_COLORS.portal },
    revives: { icon: 'heart-plus', color: MARKER_COLORS.brand },
    berries: { icon: 'fruit-cherries', color: MARKER_COLORS.lure },
    candy: { icon: 'candy', color: MARKER_COLORS.eventStop },
    energy: { icon: 'flash', color: MARKER_COLORS.powerSpot },
}

const ITEM_OPTIONS = (Object.keys(QUEST_ITEM_GROUPS) as ItemGroup[]).flatMap(
    group =>
        QUEST_ITEM_GROUPS[group].map(name => ({
            value: name,
            label: name,
            ...ITEM_APPEARANCES[group],
        })),
)

const QuestFields: React.FC<ReportFieldsProps> = ({ reportForm }) => {
    const { rewardType } = reportForm.values
    return (
        <>
            <ReportField
                reportForm={reportForm}
                name="task"
                render={({ onChange, ...field }) => (
                    <TextField
                        label="Task"
                        placeholder="Catch 10 creatures"
                        enterKeyHint="done"
                        onChangeText={onChange}
                        {...field}
                    />
                )}
            />
            <ReportField
                reportForm={reportForm}
                name="rewardType"
                render={({ value, onChange }) => (
                    <TitledGroup title="Reward">
                        <SegmentedControl
                            label="Reward"
                            options={listOptions(REWARD_TYPE_LABELS)}
                            value={value}
                            onChange={onChange}
                        />
                    </TitledGroup>
                )}
            />
            {rewardType === 'item' && (
                <ReportField
                    reportForm={reportForm}
                    name="rewardItem"
                    render={field => (
                        <OptionPickerField
                            title="Item"
                            options={ITEM_OPTIONS}
                            columnCount={3}
                            {...field}
                        />
                    )}
                />
            )}
            {rewardType === 'creature' ? (
                <ReportField
                    key="rewardSpecies"
                    reportForm={reportForm}
                    name="rewardSpecies"
                    render={field => (
                        <SpeciesField title="Species" {...field} />
                    )}
                />
            ) : (
                <ReportField
                    key="rewardAmount"
                    reportForm={reportForm}
                    name="rewardAmount"
                    render={({ onChange, ...field }) => (
                        <TextField
                            label="Amount (optional)"
                            inputMode="numeric"
                            maxLength={12}
                            onChangeText={onChange}
                            {...field}
                        />
                    )}
                />
            )}
        </>
    )
}

export default QuestFields
