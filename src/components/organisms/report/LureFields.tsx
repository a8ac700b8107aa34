import {
    LURE_END_CHOICES,
    LURE_END_RANGE,
} from '../../../utils/forms/lure-form'
import { LURE_KIND_LABELS, listOptions } from '../../../utils/labels'
import ReportField, { type ReportFieldsProps } from './ReportField'
import type { IconName } from '../../../theme/icons'
import type { LureKind } from '../../../types/models'
import OptionGrid from '../../molecules/OptionGrid'
import React from 'react'
import ReportTimeField from './ReportTimeField'
import TitledGroup from '../../molecules/TitledGroup'

const LURE_ICONS: Record<LureKind, IconName> = {
    normal: 'flower-tulip',
    glacial: 'snowflake',
    mossy: 'leaf',
    magnetic: 'magnet',
    rainy: 'water',
    golden: 'star',
}

const LURE_OPTIONS = listOptions(LURE_KIND_LABELS).map(option => ({
    ...option,
    icon: LURE_ICONS[option.value],
}))

const LureFields: React.FC<ReportFieldsProps> = ({ reportForm }) => (
    <>
        <ReportField
            reportForm={reportForm}
            name="lureKind"
            render={({ value, onChange }) => (
                <TitledGroup title="Kind of lure">
                    <OptionGrid
                        label="Kind of lure"
                        options={LURE_OPTIONS}
                        columnCount={3}
                        value={value}
                        onChange={onChange}
                    />
                </TitledGroup>
            )}
        />
        <ReportTimeField
            reportForm={reportForm}
            name="end"
            title="Ends in"
            choices={LURE_END_CHOICES}
            range={LURE_END_RANGE}
        />
    </>
)

export default LureFields
