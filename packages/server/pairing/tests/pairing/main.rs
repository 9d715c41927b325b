mod fairness;
mod properties;
mod rests;
mod rules;
mod support;
