import type {
    CompositeScreenProps,
    NavigatorScreenParams,
} from '@react-navigation/native'
import type { Coordinate, OwnReport, Place, Raid, ReportType } from './models'
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

/** Prefills the Report tab. */
export interface ReportParams {
    type?: ReportType | 'place'
    coordinate?: Coordinate
    place?: Place
    /** A hatched egg whose boss the player adds. */
    raid?: Raid
}

export type TabParamList = {
    Map: undefined
    Radar: undefined
    Report: ReportParams | undefined
    Filters: undefined
    Areas: undefined
}

export type RootParamList = {
    Onboarding: undefined
    Tabs: NavigatorScreenParams<TabParamList> | undefined
    AreaEditor: { areaId?: string } | undefined
    MyReports: undefined
    EditReport: { report: OwnReport }
    RoutePlanner: undefined
    SavedRoutes: undefined
    Settings: undefined
    Alerts: undefined
    Privacy: undefined
    ModerationQueue: undefined
    PlaceEditor: undefined
    PlaceForm: { place?: Place; coordinate?: Coordinate }
}

export type RootScreenProps<Name extends keyof RootParamList> =
    NativeStackScreenProps<RootParamList, Name>
export type TabScreenProps<Name extends keyof TabParamList> =
    CompositeScreenProps<
        BottomTabScreenProps<TabParamList, Name>,
        NativeStackScreenProps<RootParamList>
    >

declare global {
    namespace ReactNavigation {
        interface RootParamList extends AppParamList {}
    }
}

type AppParamList = RootParamList
