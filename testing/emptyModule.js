// Stands in for the stylesheet, which only Metro compiles, and for the modules that Metro leaves out.
