import './buildCommand';
