import React, { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '../../atoms/Card'
import { type DefenderValues } from '../../../utils/forms/gym-form'
import { GYM_SLOT_COUNT } from '../../../domain/gyms'
import Icon from '../../atoms/Icon'
import ListRow from '../../molecules/ListRow'
import ObjectAvatar from '../../atoms/ObjectAvatar'
import RoundButton from '../../atoms/RoundButton'
import SpeciesPickerModal from '../SpeciesPickerModal'
import TextField from '../../molecules/TextField'
import TitledGroup from '../../molecules/TitledGroup'
import { getSpeciesAppearance } from '../../../theme/appearance'
import { parseCp } from '../../../utils/forms/report-fields'

interface DefendersFieldProps {
    value: DefenderValues[]
    error?: string
    onChange: (defenders: DefenderValues[]) => void
}

const DefendersField: React.FC<DefendersFieldProps> = ({
    value: defenders,
    error,
    onChange,
}) => {
    const [isPickerOpen, setIsPickerOpen] = useState(false)
    const setCp = (index: number, cp: string): void =>
        onChange(
            defenders.map((defender, other) =>
                other === index ? { ...defender, cp } : defender,
            ),
        )
    return (
        <TitledGroup title="Defenders" note="optional" error={error}>
            <Card isFlush>
                {defenders.map(({ species, cp }, index) => (
                    <ListRow
                        key={index}
                        title={species.name}
                        leading={
                            <ObjectAvatar
                                appearance={getSpeciesAppearance(
                                    species.id,
                                    species.form,
                                )}
                                size={36}
                            />
                        }
                        action={
                            <>
                                <View style={styles.cp}>
                                    <TextField
                                        label="CP"
                                        accessibilityLabel={`${species.name} CP`}
                                        inputMode="numeric"
                                        maxLength={8}
                                        value={cp}
                                        error={
                                            error &&
                                            parseCp(cp).error &&
                                            '10 to 9,999'
                                        }
                                        onChangeText={text =>
                                            setCp(index, text)
                                        }
                                    />
                                </View>
                                <RoundButton
                                    icon="close"
                                    label={`Remove ${species.name}`}
                                    onPress={() =>
                                        onChange(
                                            defenders.filter(
                                                (_, other) => other !== index,
                                            ),
                                        )
                                    }
                                />
                            </>
                        }
                    />
                ))}
                {defenders.length < GYM_SLOT_COUNT && (
                    <ListRow
                        title="Add a defender"
                        leading={<Icon name="plus" />}
                        onPress={() => setIsPickerOpen(true)}
                    />
                )}
            </Card>
            {isPickerOpen && (
                <SpeciesPickerModal
                    title="Defender"
                    onPick={species =>
                        onChange([...defenders, { species, cp: '' }])
                    }
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </TitledGroup>
    )
}

const styles = StyleSheet.create({
    cp: { width: 80, paddingTop: 4, paddingBottom: 10 },
})

export default DefendersField
