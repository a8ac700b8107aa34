import AppText from '../../atoms/AppText'
import Card from '../../atoms/Card'
import { OBJECT_KIND_LABELS } from '../../../utils/describe-filters'
import React from 'react'
import Stack from '../../atoms/Stack'
import SwitchRow from '../../molecules/SwitchRow'
import TitledGroup from '../../molecules/TitledGroup'
import { listOptions } from '../../../utils/labels'
import { useFilters } from '../../../hooks/use-filters'

const KindSwitches: React.FC = () => {
    const { filters, toggleSelection } = useFilters()
    return (
        <TitledGroup title="Show">
            <Card>
                <Stack gap={0}>
                    {listOptions(OBJECT_KIND_LABELS).map(
                        ({ value: kind, label }) => (
                            <SwitchRow
                                key={kind}
                                label={label}
                                value={!filters.hiddenKinds.includes(kind)}
                                onChange={() =>
                                    toggleSelection('hiddenKinds', kind)
                                }
                            />
                        ),
                    )}
                </Stack>
                <AppText variant="secondary" color="textMuted">
                    A place always shows while it has a matching raid, quest,
                    invasion or lure.
                </AppText>
            </Card>
        </TitledGroup>
    )
}

export default KindSwitches
