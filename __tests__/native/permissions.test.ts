import {
    PERMISSIONS,
    checkMultiple,
    requestMultiple,
} from 'react-native-permissions'
import { Platform } from 'react-native'
import { createPermissions } from '../../src/native/permissions'

jest.mock('react-native-permissions', () =>
    require('react-native-permissions/mock'),
)

const createAndroidStatuses = (fine, coarse) => ({
    [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]: fine,
    [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]: coarse,
})

afterEach(() => jest.restoreAllMocks())

describe('on Android', () => {
    beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'))

    it.each([
        ['granted', 'granted', 'granted'],
        ['denied', 'granted', 'granted'],
        ['blocked', 'granted', 'granted'],
        ['denied', 'denied', 'denied'],
        ['blocked', 'blocked', 'blocked'],
    ])(
        'precise %s with approximate %s is %s',
        async (fine, coarse, expected) => {
            requestMultiple.mockResolvedValue(
                createAndroidStatuses(fine, coarse),
            )

            expect(await createPermissions().requestLocation()).toBe(expected)
            expect(requestMultiple).toHaveBeenLastCalledWith(
                Object.keys(createAndroidStatuses()),
            )
        },
    )

    it.each([
        ['denied', 'blocked'],
        ['granted', 'granted'],
    ])(
        'after a blocked request, a check that reads %s returns %s',
        async (nativeStatus, expected) => {
            const permissions = createPermissions()
            requestMultiple.mockResolvedValue(
                createAndroidStatuses('blocked', 'blocked'),
            )
            await permissions.requestLocation()

            checkMultiple.mockResolvedValue(
                createAndroidStatuses(nativeStatus, nativeStatus),
            )

            expect(await permissions.checkLocation()).toBe(expected)
        },
    )
})

describe('on iOS', () => {
    it.each([
        ['granted', 'granted'],
        ['denied', 'denied'],
        ['blocked', 'blocked'],
        ['unavailable', 'blocked'],
    ])('%s is %s', async (nativeStatus, expected) => {
        const permission = PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
        checkMultiple.mockResolvedValue({ [permission]: nativeStatus })

        expect(await createPermissions().checkLocation()).toBe(expected)
        expect(checkMultiple).toHaveBeenLastCalledWith([permission])
    })
})
