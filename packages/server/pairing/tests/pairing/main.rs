// A failed `unwrap` in a test helper is the failure report.
#![allow(clippy::unwrap_used)]

mod fairness;
mod properties;
mod rests;
mod rules;
mod support;
