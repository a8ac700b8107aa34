import {
    RAID_END_CHOICES,
    RAID_START_CHOICES,
    RAID_START_RANGE,
    getRaidEndRange,
} from '../../../utils/forms/raid-form'
import { RAID_TIERS, isMaxTier } from '../../../domain/raids'
import ReportField, { type ReportFieldsProps } from './ReportField'
import ChoiceChip from '../../atoms/ChoiceChip'
import { RAID_TIER_LABELS } from '../../../utils/labels'
import React from 'react'
import ReportTimeField from './ReportTimeField'
import SegmentedControl from '../../molecules/SegmentedControl'
import SpeciesField from './SpeciesField'
import Stack from '../../atoms/Stack'
import TimeField from './TimeField'
import TitledGroup from '../../molecules/TitledGroup'

const RAID_TEXTS = {
    upcoming: 'Egg',
    active: 'Hatched',
    startTitle: 'Hatches in',
}
const MAX_BATTLE_TEXTS = {
    upcoming: 'Not started',
    active: 'Under way',
    startTitle: 'Starts in',
}

const isAnySpecies = (): boolean => true

const RaidFields: React.FC<ReportFieldsProps> = ({ reportForm }) => {
    const { tier, raidPhase } = reportForm.values
    const texts = isMaxTier(tier) ? MAX_BATTLE_TEXTS : RAID_TEXTS
    const phaseOptions = (['upcoming', 'active'] as const).map(value => ({
        value,
        label: texts[value],
    }))
    return (
        <>
            <ReportField
                reportForm={reportForm}
                name="tier"
                render={({ value, onChange }) => (
                    <TitledGroup title="Tier">
                        <Stack
                            isRow
                            isWrapping
                            gap={6}
                            role="radiogroup"
                            aria-label="Tier">
                            {RAID_TIERS.map(option => (
                                <ChoiceChip
                                    key={option}
                                    role="radio"
                                    label={RAID_TIER_LABELS[option].replace(
                                        'Tier ',
                                        '',
                                    )}
                                    accessibilityLabel={
                                        RAID_TIER_LABELS[option]
                                    }
                                    isSelected={option === value}
                                    onPress={() => onChange(option)}
                                />
                            ))}
                        </Stack>
                    </TitledGroup>
                )}
            />
            <ReportField
                reportForm={reportForm}
                name="raidPhase"
                render={({ value, onChange }) => (
                    <SegmentedControl
                        label="Stage"
                        options={phaseOptions}
                        value={value}
                        onChange={onChange}
                    />
                )}
            />
            {raidPhase === 'upcoming' ? (
                <ReportTimeField
                    reportForm={reportForm}
                    name="raidStart"
                    title={texts.startTitle}
                    choices={RAID_START_CHOICES}
                    range={RAID_START_RANGE}
                />
            ) : (
                <ReportField
                    reportForm={reportForm}
                    name="raidEnd"
                    render={field => (
                        <TimeField
                            title="Ends in"
                            choices={RAID_END_CHOICES}
                            range={getRaidEndRange(tier)}
                            {...field}
                        />
                    )}
                />
            )}
            <ReportField
                reportForm={reportForm}
                name="boss"
                render={field => (
                    <SpeciesField
                        title="Boss"
                        note="optional"
                        isEligible={isMaxTier(tier) ? undefined : isAnySpecies}
                        onClear={() => field.onChange(null)}
                        {...field}
                    />
                )}
            />
        </>
    )
}

export default RaidFields
