use std::ops::RangeInclusive;

pub const EARTH_RADIUS_KM: f64 = 6371.0;

/// The coordinate ranges, in degrees, that contain a circle on the globe.
#[derive(Debug)]
pub struct BoundingBox {
    pub latitudes: RangeInclusive<f64>,
    pub longitudes: RangeInclusive<f64>,
}

pub fn calculate_bounding_box(latitude: f64, longitude: f64, radius_km: f64) -> BoundingBox {
    let angular_radius = radius_km / EARTH_RADIUS_KM;
    let latitude_span = angular_radius.to_degrees();
    // NaN when the circle contains a pole.
    let longitude_span = (angular_radius.sin() / latitude.to_radians().cos())
        .asin()
        .to_degrees();
    let wraps_around = longitude_span.is_nan() || longitude.abs() + longitude_span > 180.0;
    BoundingBox {
        latitudes: latitude - latitude_span..=latitude + latitude_span,
        longitudes: if wraps_around {
            -180.0..=180.0
        } else {
            longitude - longitude_span..=longitude + longitude_span
        },
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn spans_more_degrees_of_longitude_than_of_latitude_in_tokyo() {
        let bounds = calculate_bounding_box(35.68, 139.77, 30.0);

        assert!((bounds.latitudes.end() - 35.9498).abs() < 0.001);
        assert!((bounds.longitudes.end() - 140.1022).abs() < 0.001);
    }

    #[test]
    fn covers_every_longitude_at_a_pole() {
        assert_eq!(
            calculate_bounding_box(90.0, 0.0, 30.0).longitudes,
            -180.0..=180.0
        );
    }

    #[test]
    fn covers_every_longitude_across_the_antimeridian() {
        assert_eq!(
            calculate_bounding_box(0.0, 179.9, 30.0).longitudes,
            -180.0..=180.0
        );
    }
}
