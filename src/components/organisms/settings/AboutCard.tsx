import AppText from '../../atoms/AppText'
import Card from '../../atoms/Card'
import React from 'react'
import TitledGroup from '../../molecules/TitledGroup'
import { joinParts } from '../../../utils/format'
import { useDependencies } from '../../../context/runtime-context'

const NOTES = [
    'Fan-made and unofficial. Not affiliated with or endorsed by the makers of Pokémon GO. Pokémon names are trademarks of their owners.',
    'Live sightings come from players like you. Species stats are worked out from Pokémon Showdown’s data (MIT license). Icons are Material Design Icons by Pictogrammers.',
]

const AboutCard: React.FC = () => {
    const { version, locale } = useDependencies().appInfo
    return (
        <TitledGroup title="About">
            <Card>
                <AppText variant="rowTitle" selectable>
                    {joinParts(`Tallgrass ${version}`, locale)}
                </AppText>
                {NOTES.map(note => (
                    <AppText key={note} variant="secondary" color="textMuted">
                        {note}
                    </AppText>
                ))}
            </Card>
        </TitledGroup>
    )
}

export default AboutCard
